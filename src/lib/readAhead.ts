import {pause} from '@core/pause';

/** Reads each slice in turn. Two are under way at a time, so that SQLite fetches one while the other is worked out. */
export async function* readAhead<Slice, Result>(slices: readonly Slice[], read: (slice: Slice) => Promise<Result>) {
  const underWay: Promise<Result>[] = [];
  for (const slice of slices) {
    underWay.push(read(slice));
    // A read is never awaited if the caller gives up first, and its failure is then of no concern.
    void Promise.allSettled(underWay);
    for (const earlier of underWay.splice(0, underWay.length - 1)) {
      yield await earlier;
      await pause();
    }
  }
  for (const last of underWay) {
    yield await last;
  }
}
