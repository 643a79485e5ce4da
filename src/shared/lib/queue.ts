/** Runs jobs one after another. A failed job does not stop the next. */
export function createQueue() {
  let tail: Promise<unknown> = Promise.resolve();
  return <Result>(job: () => Promise<Result>): Promise<Result> => {
    const result = tail.then(job);
    tail = result.catch(ignore);
    return result;
  };
}

/** For a failure that changes nothing the user relies on. */
export function ignore(): undefined {
  return undefined;
}

/** Lets the screen draw before more work starts. */
export const nextTurn = () => new Promise<void>((resolve) => setTimeout(resolve, 0));
