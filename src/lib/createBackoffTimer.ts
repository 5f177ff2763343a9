const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

interface BackoffTimer {
  isScheduled: () => boolean;
  /** Runs `task` after twice the previous delay, up to MAX_DELAY_MS. */
  schedule: (task: () => void) => void;
  /** Cancels the scheduled task and returns to the initial delay. */
  reset: () => void;
}

export function createBackoffTimer(): BackoffTimer {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delayMs = INITIAL_DELAY_MS;
  return {
    isScheduled: () => timer !== undefined,
    schedule: (task) => {
      clearTimeout(timer);
      timer = setTimeout(() => {
        timer = undefined;
        task();
      }, delayMs);
      delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
    },
    reset: () => {
      clearTimeout(timer);
      timer = undefined;
      delayMs = INITIAL_DELAY_MS;
    },
  };
}
