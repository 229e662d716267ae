export class TimeoutError extends Error {}

/** Rejects with a TimeoutError after `timeoutMs`. The operation itself is not cancelled. */
export const applyTimeout = <Result>(
  operation: Promise<Result>,
  timeoutMs: number,
): Promise<Result> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new TimeoutError(`No result within timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
