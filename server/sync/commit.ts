// What a push has just committed, handed to the pulls that its process holds so that they need not read it back.
import {asSeenFrom, reaches, type Version} from '@core/sync';
import {listsOf, type Page} from './page';

export interface Commit {
  /** The business's stamp before it. */
  after: number;
  epoch: string;
  signedIn: readonly string[];
  /** The device that learns all of it from the reply to its own push. */
  knownTo?: string;
  stamp: number;
  count: number;
  pageFor(branchId: string | null): Page;
}

export function commitOf(versions: readonly Version[], facts: Omit<Commit, 'count' | 'pageFor'>): Commit {
  const pages = new Map<string | null, Page>();

  function draw(branchId: string | null): Page {
    const seen = versions
      .filter(({branches}) => reaches(branchId, branches))
      .map(({change, current}) => ({
        current,
        json: Buffer.from(JSON.stringify(asSeenFrom(branchId, change, current))),
      }));
    const page = {...listsOf(seen), stamp: facts.stamp, more: false, epoch: facts.epoch};
    pages.set(branchId, page);
    return page;
  }
  return {...facts, count: versions.length, pageFor: branchId => pages.get(branchId) ?? draw(branchId)};
}
