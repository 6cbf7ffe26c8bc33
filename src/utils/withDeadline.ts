export class DeadlinePassed extends Error {}
export class Cancelled extends Error {}

/** Settles by the deadline or on cancellation, whatever `work` does, and tells `work` to stop. */
export function withDeadline<Result>(
  milliseconds: number,
  cancelledBy: AbortSignal[],
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  if (cancelledBy.some((signal) => signal.aborted)) return Promise.reject(new Cancelled());
  const controller = new AbortController();
  let tidy = (): void => {};
  return new Promise<Result>((resolve, reject) => {
    const stop = (reason: Error): void => {
      reject(reason);
      controller.abort();
    };
    const cancel = (): void => stop(new Cancelled());
    const timer = setTimeout(() => stop(new DeadlinePassed()), milliseconds);
    for (const signal of cancelledBy) signal.addEventListener('abort', cancel);
    tidy = () => {
      clearTimeout(timer);
      for (const signal of cancelledBy) signal.removeEventListener('abort', cancel);
    };
    work(controller.signal).then(resolve, reject);
  }).finally(() => tidy());
}
