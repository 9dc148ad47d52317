import {saveSettings} from '@/features/settings/actions';
import {saveStaff} from '@/features/staff/actions';
import {perform} from '@/session';
import {act, ZONE} from './choose';

/** Gives a new business its second branch, and a clerk in each. */
export async function openShopFor(shop, dice) {
  const {ownerId, branchId} = shop.identity;
  const branchIds = [branchId, dice.uuid()];
  const clerkIds = {};
  await perform({shop, branchId, staffId: ownerId}, dice.uuid(), work => {
    work.editSettings({name: 'Simulated Pawnbrokers'});
    work.edit(work.branch, {timeZone: ZONE});
    work.put('branch', {name: 'North', code: 'NORTH', timeZone: ZONE}, branchIds[1]);
    branchIds.forEach(id => (clerkIds[id] = work.put('staff', {branchId: id, name: 'Clerk', role: 'staff'}).id));
  });
  return {ownerId, branchIds, clerkIds};
}

export function reinstateStaff({phones, ownerId, branchIds, dice}) {
  return perform({shop: phones[0].shop, staffId: ownerId, branchId: branchIds[0]}, dice.uuid(), work =>
    work.directory.people.forEach(person => work.edit(person, {active: true, lendingLimit: null})),
  );
}

export const officeMoves = {
  "change a clerk's rights": {
    weight: 2,
    byOwner: true,
    play(turn) {
      const {dice, world, shift} = turn;
      const rights = {active: dice.chance(0.75), lendingLimit: dice.between(5_000_000, 12_000_000)};
      return act(turn, saveStaff, {id: world.clerkIds[shift.branchId], ...rights});
    },
  },
  'change the settings': {
    weight: 1,
    byOwner: true,
    play: turn => act(turn, saveSettings, {defaultRatePct: turn.dice.pick([1.5, 2]), receiptHeader: turn.dice.hex(4)}),
  },
};
