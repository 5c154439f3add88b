/**
 * Long work, which stops after each small step so that its caller can give the screen a turn or drop it.
 * It yields how far it has got, from 0 to 1, where it knows.
 */
export type Work<Result> = Generator<number | undefined, Result, void>;

/** Does all of it now. */
export function finish<Result>(work: Work<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}
