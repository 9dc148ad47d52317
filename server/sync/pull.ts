import type {Caller} from '../auth/tokens';
import {asDevices, isAdmitted, type Visit} from '../auth/visit';
import type {Context} from '../context';
import type {Commit} from './commit';
import {noteSynced} from './lastSynced';
import type {Page} from './page';
import {readPage, type Span} from './readPage';
import {inRounds} from './rounds';

interface Pull extends Span {
  caller: Caller;
  waitMs: number;
  /** Takes a function to call if the device hangs up. */
  onHangUp(listener: () => void): void;
}

type Look = Span & {deviceId: string};
type Sight = {page: Page; branchId: string | null};

/** Devices of one branch that stand at the same cursor share a page. */
function lookTogether(context: Context, businessId: string, looks: Look[]) {
  const deviceIds = looks.map(({deviceId}) => deviceId);
  return asDevices(context, {businessId, deviceIds}, {}, async admit => {
    const pages = new Map<string, Page>();
    async function sightOf(visit: Visit, span: Span): Promise<Sight> {
      const {branchId} = visit.device;
      const place = `${branchId}:${span.after}:${span.until}`;
      const page = pages.get(place) ?? (await readPage(visit, span, context.limits));
      pages.set(place, page);
      return {page, branchId};
    }
    const outcomes = [];
    for (const look of looks) {
      const visit = admit(look.deviceId);
      outcomes.push(isAdmitted(visit) ? await sightOf(visit, look) : visit);
    }
    await noteSynced(deviceIds.map(admit).filter(isAdmitted), context.now());
    return outcomes;
  });
}

/** The page that follows an empty one, if this commit alone makes it. */
function pageAfter({page, branchId}: Sight, commit: Commit | undefined, deviceId: string, limits: Context['limits']) {
  if (commit?.after !== page.stamp || commit.epoch !== page.epoch || !commit.signedIn.includes(deviceId)) {
    return null;
  }
  if (commit.knownTo === deviceId) {
    return {...page, stamp: commit.stamp, after: commit.stamp};
  }
  const next = commit.pageFor(branchId);
  return commit.count <= limits.pageVersions && next.versions.length <= limits.pageBytes ? next : null;
}

/** The next page. An empty one is held, without a database connection, until there is news or time is up. */
async function nextPage(
  {news, limits}: Context,
  {caller, after, until, waitMs, onHangUp}: Pull,
  look: (span: Span) => Promise<Sight>,
) {
  let isOver = waitMs === 0 || until < Infinity;
  let wake = () => {};
  const end = () => {
    isOver = true;
    wake();
  };
  const timer = setTimeout(end, waitMs);
  // Listening starts before the first look, so that news during it is not missed.
  const unread: (Commit | undefined)[] = [];
  const stopListening = news.listen(caller.businessId, commit => {
    unread.push(commit);
    wake();
  });
  onHangUp(end);
  try {
    const sight = await look({after, until});
    // A cursor ahead of the server comes from before a restore, and its device must see the epoch now.
    while (sight.page.isEmpty && sight.page.stamp >= after && !isOver && !news.isClosed()) {
      if (unread.length === 0) {
        await new Promise<void>(resolve => (wake = resolve));
        continue;
      }
      let next = pageAfter(sight, unread.shift(), caller.deviceId, limits);
      if (!next) {
        unread.length = 0;
        next = (await look({after: sight.page.stamp, until})).page;
      }
      sight.page = {after: sight.page.after, ...next};
    }
    return sight.page;
  } finally {
    clearTimeout(timer);
    stopListening();
  }
}

export function createPuller(context: Context) {
  const serve = (businessId: string, looks: Look[]) => lookTogether(context, businessId, looks);
  const prompt = inRounds<Look, Sight>({lanes: 4, jobsPerRound: 10}, serve);
  // PostgreSQL reads one page of a download while another is being decrypted.
  const bulk = inRounds<Look, Sight>({lanes: 3, jobsPerRound: 1, lanesEach: 2}, serve);
  // One change wakes every device of its business. A single lane keeps that from crowding out the pushes.
  const patient = inRounds<Look, Sight>({lanes: 1, jobsPerRound: 100}, serve);
  return (pull: Pull) => {
    const {businessId, deviceId} = pull.caller;
    const look = pull.until < Infinity ? bulk : pull.waitMs > 0 && pull.after > 0 ? patient : prompt;
    return nextPage(context, pull, span => look(businessId, {deviceId, ...span}));
  };
}
