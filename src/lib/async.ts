/** Rejects when `work` takes longer than `patience` milliseconds. */
export function within<Result>(
  patience: number,
  work: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error('No answer in time')),
      patience,
    );
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Runs each job after the one before it has ended, well or badly. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(job: () => Promise<Result>): Promise<Result> => {
    const result = last.then(job, job);
    last = result;
    return result;
  };
}
