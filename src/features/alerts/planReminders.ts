import {dayAt, instantAt} from '@core/dates';
import type {Digest} from '@core/reminders';
import {t} from '@/i18n';
import {dotted} from '@/lib/present';
import type {Notifier} from '@/services';
import {chosenBranchId, holdsBranch} from '@/session';
import {readFact, REMINDER_HOUR, reminderDigests, shopDirectory, writeFact} from '@/store';
import type {Shop} from '@/sync';

const DAYS_AHEAD = 30;
const PLAN = 'plannedReminders';

export function digestText({upcoming, overdue}: Digest) {
  const parts = [
    upcoming > 0 && t('alerts.upcoming', {count: upcoming}),
    overdue > 0 && t('alerts.overdue', {count: overdue}),
  ];
  return dotted(parts);
}

/** Makes the phone's pending alerts match the loans. They show on its lock screen, so they hold only counts. */
export async function planReminders(shop: Shop, notifier: Notifier) {
  if ((await notifier.permission()) !== 'granted') {
    return;
  }
  const {db} = shop.store;
  const branches = (await shopDirectory(db)).branches.filter(({id}) => holdsBranch(shop, id));
  const here = (await chosenBranchId(db)) ?? shop.identity.branchId;
  const timeZone = (branches.find(({id}) => id === here) ?? branches[0])?.fields.timeZone ?? 'UTC';
  const now = shop.clock.now();
  const phoneAhead = Math.round((shop.services.clock.now() - now) / 60_000) * 60_000;
  const digests = await reminderDigests(
    db,
    branches.map(({id}) => id),
    dayAt(now, timeZone),
    DAYS_AHEAD,
  );

  const pending = await notifier.scheduledIds();
  const earlier = (await readFact<Record<string, string>>(db, PLAN)) ?? {};
  const plan: Record<string, string> = {};
  for (const digest of digests) {
    const due = instantAt(digest.day, REMINDER_HOUR, timeZone);
    const reminder = {
      id: `due-${digest.day}`,
      at: due + phoneAhead,
      title: t('alerts.reminders'),
      body: digestText(digest),
    };
    const {id} = reminder;
    plan[id] = JSON.stringify(reminder);
    const alreadyShown = due <= now && id in earlier;
    if (!alreadyShown && !(pending.includes(id) && earlier[id] === plan[id])) {
      await notifier.schedule(reminder);
    }
  }
  await Promise.all(pending.filter(id => !(id in plan)).map(id => notifier.cancel(id)));
  await writeFact(db, PLAN, plan);
}

export async function cancelReminders(notifier: Notifier) {
  await Promise.all((await notifier.scheduledIds()).map(id => notifier.cancel(id)));
}
