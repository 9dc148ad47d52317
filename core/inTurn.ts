/** Gives a function that runs jobs one after another, in the order given. */
export function inTurn() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(job: () => Promise<Result>) => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}
