import type {Caller} from '../auth/tokens';
import {asDevice} from '../auth/visit';
import type {Context} from '../context';
import {noteSynced} from './lastSynced';
import {readPage, type Page} from './page';

interface Pull {
  after: number;
  waitMs: number;
  /** Takes a function to call if the device hangs up. */
  onHangUp(listener: () => void): void;
}

const look = (context: Context, caller: Caller, after: number) =>
  asDevice(context, caller, {}, async visit => {
    const page = await readPage(visit, after, context.limits);
    await noteSynced(visit, context.now());
    return page;
  });

/** The next page. An empty one is held, without a database connection, until there is news or time is up. */
export async function pull(context: Context, caller: Caller, {after, waitMs, onHangUp}: Pull): Promise<Page> {
  let isOver = waitMs === 0;
  let wake = () => {};
  const end = () => {
    isOver = true;
    wake();
  };
  const timer = setTimeout(end, waitMs);
  const stopListening = context.news.listen(caller.businessId, () => wake());
  onHangUp(end);
  try {
    for (let from = after; ;) {
      // Set before looking, so that news during the look is not missed.
      const woken = new Promise<void>(resolve => (wake = resolve));
      const page = await look(context, caller, from);
      // A cursor ahead of the server comes from before a restore, and its device must see the epoch now.
      const hasNews = page.changes.length + page.history.length > 0 || page.stamp < from;
      if (hasNews || isOver || context.news.isClosed()) {
        return page;
      }
      await woken;
      if (isOver || context.news.isClosed()) {
        return page;
      }
      from = page.stamp;
    }
  } finally {
    clearTimeout(timer);
    stopListening();
  }
}
