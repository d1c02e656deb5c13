export class TimeoutError extends Error {}

/** Runs `task`. After `timeoutMs`, it rejects with a `TimeoutError` and aborts the task's signal. */
export function rejectAfterTimeout<Value>(
  timeoutMs: number,
  task: (signal: AbortSignal) => Promise<Value>,
): Promise<Value> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new TimeoutError(`The task did not finish within ${timeoutMs} ms`));
      controller.abort();
    }, timeoutMs);
    void task(controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
