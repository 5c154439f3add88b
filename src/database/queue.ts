export type Queue = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs work one piece at a time, in the order given. A failure does not stop what follows. */
export function createQueue(): Queue {
  let tail: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = tail.then(work);
    tail = result.catch(() => undefined);
    return result;
  };
}
