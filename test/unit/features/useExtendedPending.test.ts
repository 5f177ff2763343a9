import { act, renderHook } from '@testing-library/react-native';

import { useExtendedPending } from '@/features/tonight/useExtendedPending';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [250, true],
  [400, false],
])('%i ms after an instant response, the result is %s', (elapsedMs, expected) => {
  const { result, rerender } = renderHook(useExtendedPending, { initialProps: false });
  rerender(true);
  rerender(false);
  act(() => jest.advanceTimersByTime(elapsedMs));
  expect(result.current).toBe(expected);
});

test('a slow response adds no delay', () => {
  const { result, rerender } = renderHook(useExtendedPending, { initialProps: false });
  rerender(true);
  act(() => jest.advanceTimersByTime(1000));
  expect(result.current).toBe(true);
  rerender(false);
  expect(result.current).toBe(false);
});
