/** Runs `callback` at once, and merges the calls of the next `intervalMs` into one at its end. */
export function throttleCallback(callback: () => void, intervalMs: number): () => void {
  let isThrottled = false;
  let hasPendingCall = false;

  return function runThrottled() {
    hasPendingCall = isThrottled;
    if (isThrottled) return;
    isThrottled = true;
    setTimeout(() => {
      isThrottled = false;
      if (hasPendingCall) runThrottled();
    }, intervalMs);
    callback();
  };
}
