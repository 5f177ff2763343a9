import { createBackoffTimer } from '@/lib/createBackoffTimer';

test('the delay doubles up to 30 seconds', () => {
  jest.useFakeTimers({ now: 0 });
  const timer = createBackoffTimer();

  const delays = Array.from({ length: 7 }, () => {
    const start = Date.now();
    timer.schedule(jest.fn());
    jest.runAllTimers();
    return Date.now() - start;
  });

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});
