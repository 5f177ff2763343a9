import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';
import { useToday } from '@/features/tonight/useToday';

const QUERY_KEY = queryKeys.activeSet('fiction');

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2030, 0, 6, 23, 59) });
  queryClient.setQueryData(QUERY_KEY, { remaining_set_count: 0 });
  focusManager.setFocused(false);
});

afterEach(() => {
  queryClient.clear();
  jest.useRealTimers();
});

test('midnight changes the day and invalidates the active sets', () => {
  const { result } = renderHook(useToday);

  act(() => jest.advanceTimersByTime(120_000));

  expect(result.current).toEqual(new Date(2030, 0, 7));
  expect(queryClient.getQueryState(QUERY_KEY)?.isInvalidated).toBe(true);
});

test('returning to the foreground on a later day invalidates the active sets', () => {
  const { result } = renderHook(useToday);

  jest.setSystemTime(new Date(2030, 0, 9, 8));
  act(() => focusManager.setFocused(true));

  expect(result.current).toEqual(new Date(2030, 0, 9));
  expect(queryClient.getQueryState(QUERY_KEY)?.isInvalidated).toBe(true);
});

test('returning to the foreground on the same day invalidates nothing', () => {
  renderHook(useToday);

  act(() => focusManager.setFocused(true));

  expect(queryClient.getQueryState(QUERY_KEY)?.isInvalidated).toBe(false);
});
