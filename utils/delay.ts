/** Resolves after `delayMs`, or as soon as `signal` is aborted. */
export const waitForDelay = (
  delayMs: number,
  signal: AbortSignal,
): Promise<void> =>
  new Promise(resolve => {
    if (delayMs <= 0 || signal.aborted) {
      resolve();
      return;
    }
    const finishWaiting = () => {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    };
    const timer = setTimeout(finishWaiting, delayMs);
    signal.addEventListener('abort', finishWaiting);
  });

/** What is left of `delayMs` since `startMs`; 0 when the clock was set back meanwhile. */
export const getRemainingDelayMs = (
  startMs: number,
  delayMs: number,
  nowMs: number,
): number => (nowMs < startMs ? 0 : Math.max(0, startMs + delayMs - nowMs));
