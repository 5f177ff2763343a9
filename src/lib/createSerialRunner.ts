type SerialRunner = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a mutex: each task starts once the previous one has settled. */
export function createSerialRunner(): SerialRunner {
  let previous: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = previous.then(task);
    previous = result.catch(() => undefined);
    return result;
  };
}
