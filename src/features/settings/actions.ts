import type {Extra, Fields} from '@core/records';
import {changedFields, hasChanges} from '@/lib/changedFields';
import {mustBeWithinRateCap, perform, Refusal, type Shift} from '@/session';
import type {Account} from '@/sync';

type SettingsChange = Partial<Omit<Fields<'business'>, 'ownerUserId'>>;

/** A loan keeps its own rate and term, so no setting reaches back to one. */
export function saveSettings(shift: Shift, actionId: string, settings: SettingsChange) {
  return perform(shift, actionId, work => {
    const name = settings.name?.trim();
    if (name === '') {
      throw new Refusal('problems.required', {field: 'name'});
    }
    const changed = changedFields(work.settings, {...settings, name, currency: settings.currency?.trim()});
    mustBeWithinRateCap(work, changed.defaultRatePct ?? 0);
    if (hasChanges(changed)) {
      work.editSettings(changed);
    }
  });
}

export function switchExtra(shift: Shift, actionId: string, {extra, on}: {extra: Extra; on: boolean}) {
  return perform(shift, actionId, work => {
    const {extras} = work.settings;
    if (extras.includes(extra) !== on) {
      work.editSettings({extras: on ? [...extras, extra] : extras.filter(other => other !== extra)});
    }
  });
}

/** Only the owner can let a phone back in, so staff need the owner's approval to take it out. */
export async function signOut(shift: Shift, actionId: string, account: Account) {
  await perform(shift, actionId, work =>
    work.put('incident', {kind: 'signedOut', branchId: work.branch.id, date: work.today}),
  );
  await account.signOut();
}

/** Needs a fresh code from the owner's e-mail. Other phones erase their copy when they next connect. */
export async function deleteBusiness(shift: Shift, actionId: string, code: string) {
  await perform(shift, actionId, work => work.require('deleteBusiness'));
  await shift.shop.server.deleteBusiness(shift.shop.identity.email ?? '', code);
}
