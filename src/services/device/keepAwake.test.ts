import { setImmediate as flushPromises } from 'node:timers/promises';

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { keepAwake } from './keepAwake';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'tag-1' }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test('a release waits for the activation, so that the screen cannot stay on', async () => {
  let finishActivation;
  activateKeepAwakeAsync.mockReturnValue(new Promise((resolve) => (finishActivation = resolve)));

  keepAwake.acquire()();
  await flushPromises();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  finishActivation();
  await flushPromises();
  expect(deactivateKeepAwake).toHaveBeenCalledWith('tag-1');
});
