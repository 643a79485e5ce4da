/** Runs `generator` to completion and returns its return value. */
export function runGenerator<Result>(generator: Generator<unknown, Result>): Result {
  let step = generator.next();
  while (!step.done) step = generator.next();
  return step.value;
}
