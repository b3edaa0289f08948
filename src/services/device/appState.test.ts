import { AppState } from 'react-native';

import { appStateMonitor } from './appState';

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));

test('the inactive state of iOS is neither foreground nor background', () => {
  const reports = [];
  appStateMonitor.subscribe((isForeground) => reports.push(isForeground));
  const [, emitStatus] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach((status) => emitStatus(status));

  expect(reports).toEqual([false, true]);
});
