// Where this phone stands in the server's stream of changes.
import {readFact, writeFact, type Db} from '@/store';

export interface Place {
  /** The branch that the cursor is for; null for all of them. */
  scope: string | null;
  since: string | null;
  epoch: string | null;
  /** The sign-in under which the server last told its epoch. */
  greetedAs: string | null;
  ready: boolean;
  download: {done: number; total: number} | null;
  syncedAt: number | null;
  /** An earlier sign-in may have left other branches' records here. */
  holdsStrays: boolean;
}

const FACT = 'sync.place';

const START: Place = {
  scope: null,
  since: null,
  epoch: null,
  greetedAs: null,
  ready: false,
  download: null,
  syncedAt: null,
  holdsStrays: false,
};

export const readPlace = async (db: Db) => (await readFact<Place>(db, FACT)) ?? START;
export const writePlace = (tx: Db, place: Place) => writeFact(tx, FACT, place);
