let justAsked: Promise<unknown>[] = [];

/** Reads that are asked for at one moment are answered at one moment, so their screen is drawn once for them all. */
export function together<Result>(read: Promise<Result>): Promise<Result> {
  const group = justAsked;
  if (group.push(read) === 1) queueMicrotask(() => (justAsked = []));
  return read.finally(() => Promise.allSettled(group));
}
