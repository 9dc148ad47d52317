import type {Db, Topic} from './tables';

export interface Page {
  offset: number;
  limit: number;
}

export type StoreQuery<Args extends unknown[], Result> = ((db: Db, ...args: Args) => Promise<Result>) & {
  key: string;
  reads: readonly Topic[];
};

/** A plain function of the database, tagged with what it reads, so that a screen which shows it stays fresh. */
export function storeQuery<Run extends (db: Db, ...args: never[]) => Promise<unknown>>(
  key: string,
  reads: readonly Topic[],
  run: Run,
) {
  return Object.assign(run, {key, reads});
}
