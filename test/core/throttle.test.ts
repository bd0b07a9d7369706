import { throttleCallback } from '@/lib/throttle';

jest.useFakeTimers();

test('a single call runs at once, and only once', () => {
  const callback = jest.fn();

  throttleCallback(callback, 1000)();
  expect(callback).toHaveBeenCalledTimes(1);

  jest.runAllTimers();
  expect(callback).toHaveBeenCalledTimes(1);
});

test('further calls within the interval run once, at its end', () => {
  const callback = jest.fn();
  const runThrottled = throttleCallback(callback, 1000);

  runThrottled();
  runThrottled();
  runThrottled();
  jest.advanceTimersByTime(999);
  expect(callback).toHaveBeenCalledTimes(1);

  jest.runAllTimers();
  expect(callback).toHaveBeenCalledTimes(2);
});
