import type {Caller} from '../auth/tokens';
import {asDevices, isAdmitted, type Visit} from '../auth/visit';
import type {Context} from '../context';
import {noteSynced} from './lastSynced';
import {readPage, type Page} from './page';
import {inRounds} from './rounds';

interface Pull {
  caller: Caller;
  after: number;
  waitMs: number;
  /** Takes a function to call if the device hangs up. */
  onHangUp(listener: () => void): void;
}

interface Look {
  deviceId: string;
  after: number;
}

/** Devices of one branch that stand at the same cursor share a page. */
function lookTogether(context: Context, businessId: string, looks: Look[]) {
  const deviceIds = looks.map(({deviceId}) => deviceId);
  return asDevices(context, {businessId, deviceIds}, {}, async admit => {
    const pages = new Map<string, Page>();
    async function pageFor(visit: Visit, after: number) {
      const place = `${visit.device.branchId}:${after}`;
      const page = pages.get(place) ?? (await readPage(visit, after, context.limits));
      pages.set(place, page);
      return page;
    }
    const outcomes = [];
    for (const {deviceId, after} of looks) {
      const visit = admit(deviceId);
      outcomes.push(isAdmitted(visit) ? await pageFor(visit, after) : visit);
    }
    await noteSynced(deviceIds.map(admit).filter(isAdmitted), context.now());
    return outcomes;
  });
}

/** The next page. An empty one is held, without a database connection, until there is news or time is up. */
async function nextPage(
  {news}: Context,
  {caller, after, waitMs, onHangUp}: Pull,
  look: (after: number) => Promise<Page>,
) {
  let isOver = waitMs === 0;
  let wake = () => {};
  const end = () => {
    isOver = true;
    wake();
  };
  const timer = setTimeout(end, waitMs);
  const stopListening = news.listen(caller.businessId, () => wake());
  onHangUp(end);
  try {
    for (let from = after; ;) {
      // Set before looking, so that news during the look is not missed.
      const woken = new Promise<void>(resolve => (wake = resolve));
      const page = await look(from);
      // A cursor ahead of the server comes from before a restore, and its device must see the epoch now.
      const hasNews = !page.isEmpty || page.stamp < from;
      if (hasNews || isOver || news.isClosed()) {
        return page;
      }
      await woken;
      if (isOver || news.isClosed()) {
        return page;
      }
      from = page.stamp;
    }
  } finally {
    clearTimeout(timer);
    stopListening();
  }
}

export function createPuller(context: Context) {
  const serve = (businessId: string, looks: Look[]) => lookTogether(context, businessId, looks);
  const prompt = inRounds<Look, Page>({lanes: 4, jobsPerRound: 10}, serve);
  // One change wakes every device of its business. A single lane keeps that from crowding out the pushes.
  const patient = inRounds<Look, Page>({lanes: 1, jobsPerRound: 100}, serve);
  return (pull: Pull) => {
    const {businessId, deviceId} = pull.caller;
    const look = pull.waitMs > 0 && pull.after > 0 ? patient : prompt;
    return nextPage(context, pull, after => look(businessId, {deviceId, after}));
  };
}
