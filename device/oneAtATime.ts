/** Makes each call wait for the calls before it, whether they succeed or fail. */
export function oneAtATime<Args extends unknown[], Result>(job: (...args: Args) => Promise<Result>) {
  let latest: Promise<unknown> = Promise.resolve();
  return (...args: Args): Promise<Result> => {
    const result = latest.then(() => job(...args));
    latest = Promise.allSettled([result]);
    return result;
  };
}
