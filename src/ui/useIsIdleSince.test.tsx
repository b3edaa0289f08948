import { act, renderHook } from '@testing-library/react-native';

import { useIsIdleSince } from './useIsIdleSince';

function runIdleTasks() {
  act(() => jest.runOnlyPendingTimers());
}

beforeEach(() => jest.useFakeTimers());

test('returns false before the thread is idle', () => {
  const { result } = renderHook(useIsIdleSince, { initialProps: undefined });

  expect(result.current).toBe(false);
});

test('returns true once the thread is idle', () => {
  const { result } = renderHook(useIsIdleSince, { initialProps: 'first' });

  runIdleTasks();

  expect(result.current).toBe(true);
});

test('returns false again when the value changes', () => {
  const { result, rerender } = renderHook(useIsIdleSince, { initialProps: 'first' });
  runIdleTasks();

  rerender('second');

  expect(result.current).toBe(false);
});
