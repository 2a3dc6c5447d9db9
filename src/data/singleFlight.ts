export type SingleFlight<Result> = (task: () => Promise<Result>) => Promise<Result>;

/** While a task is running, further calls share its result instead of starting another. */
export function createSingleFlight<Result>(): SingleFlight<Result> {
  let runningTask: Promise<Result> | null = null;
  return task => {
    runningTask ??= task().finally(() => {
      runningTask = null;
    });
    return runningTask;
  };
}
