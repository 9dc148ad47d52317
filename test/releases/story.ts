// Eleven weeks of an invented shop, which leave a record of every type on the owner's phone.
import {randomUUID as newId} from 'node:crypto';
import {addDays, instantAt} from '@core/dates';
import {recordNotice, sellGoods} from '@/features/auctions/actions';
import {setUpShop} from '@/features/auth/actions';
import {saveBranch} from '@/features/branches/actions';
import {closeDay, receiveCash, sendCash} from '@/features/cash/actions';
import {deleteCustomer, saveCustomer} from '@/features/customers/actions';
import * as events from '@/features/events/actions';
import {recordReminder} from '@/features/home/actions';
import {addEntry, correctEntry} from '@/features/ledger/actions';
import {forfeitLoan, releaseLoan, renewLoan, takePayment} from '@/features/loans/actions';
import {createLoan} from '@/features/pledge/actions';
import {finishAudit} from '@/features/reports/safe/actions';
import {saveScheme, setMetalRates} from '@/features/schemes/actions';
import {saveSettings} from '@/features/settings/actions';
import {saveStaff} from '@/features/staff/actions';
import {acknowledge, refundCredit} from '@/features/sync/actions';
import {noteIncident} from '@/session';
import {loanFile, recordsOfAction} from '@/store';
import {jpeg} from '../server/client';
import {importFile} from '../support/importing';
import {csv} from '../support/registers';

export const EMAIL = 'owner@example.com';
export const OWNER_PIN = '2468';
export const PHOTOS = {sent: jpeg('A chain'), unsent: jpeg('A coin')};
const FIRST_DAY = '2027-01-01';
export const LAST_DAY = addDays(FIRST_DAY, 75);
export const morningOf = (day: string) => instantAt(day, 10, 'Asia/Kolkata');

/** Ends with `phone` holding a refused action, two that wait, and a photo that is not uploaded. */
export async function trade(server, phone, otherPhone) {
  const shiftOn = ({shop}, branchId = shop.identity.branchId) => ({shop, branchId, staffId: shop.identity.ownerId});
  const owner = shiftOn(phone);
  const act = (action, input = {}, shift = owner) => action(shift, newId(), input);
  const inCash = (action, input, shift = owner) => act(action, {method: 'cash', ...input}, shift);
  const recordOf = async (actionId: string) => (await recordsOfAction(phone.shop.store.db, actionId))[0].id;
  async function onDay(days: number) {
    await phone.sync();
    server.clock.set(morningOf(addDays(FIRST_DAY, days)));
  }
  async function lend(customerId: string, principal: number, values: number[], {item = {}, ...terms} = {}) {
    const id = newId();
    const items = values.map((appraisedValue, at) => ({description: `Gold piece ${at + 1}`, appraisedValue, ...item}));
    await act(createLoan, {id, customerId, principal, items, ...terms});
    return id;
  }

  const shop = {shopName: 'Sample Bankers', ownerName: 'Lakshmi Rao', currency: '₹', country: 'IN'};
  await setUpShop(phone.shop, newId(), {...shop, grouping: 'indian', openingCash: 200_000_00, pin: OWNER_PIN});
  await act(saveSettings, {graceDays: 5, extras: ['schemes', 'packets', 'auctions']});
  await act(setMetalRates, {gold: 7000_00, silver: 90_00});
  const north = await act(saveBranch, {name: 'North', code: 'NORTH'});
  const clerk = {...owner, staffId: await act(saveStaff, {name: 'Arun Das', pin: '1357', lendingLimit: 50_000_00})};
  const schemeId = newId();
  await act(saveScheme, {
    id: schemeId,
    name: 'Whole months',
    ratePct: 3,
    termMonths: 6,
    terms: {counting: 'startedMonths'},
  });
  const ravi = await act(saveCustomer, {name: 'Ravi Menon', phone: '9000000001', idType: 'Voter ID', idNumber: 'X1'});
  const meena = await act(saveCustomer, {name: "मीना D'Souza", phone: '9000000002'}, clerk);
  await act(deleteCustomer, {customerId: await act(saveCustomer, {name: 'Entered twice', phone: '9000000003'})});
  const photoKey = await phone.shop.photos.add(PHOTOS.sent, 'image/jpeg');
  const chain = await lend(ravi, 10_000_00, [20_000_00], {item: {photoKey}, packet: {packetNo: 'P-7'}});
  const bangles = await lend(ravi, 60_000_00, [40_000_00, 30_000_00, 20_000_00]);
  const ring = await lend(meena, 5000_00, [9000_00], {termMonths: 1});
  const studs = await lend(meena, 3000_00, [6000_00], {schemeId});
  const register = csv(
    'Ticket,Date,Name,Mobile,Item,Amount,Rate p.m.',
    'A-1,2026-12-02,Asha Rao,9000000004,Anklet,4000,2',
  );
  await importFile(owner, register, FIRST_DAY);
  await noteIncident(owner, {kind: 'printed', subjectId: chain});

  await onDay(30);
  await inCash(takePayment, {loanId: chain, amount: 500_00}, clerk);
  await act(releaseLoan, {loanId: studs, agreed: 3090_00, method: 'bank'});
  await act(saveCustomer, {id: ravi, address: '4 Temple Street\nMadurai'});
  const entryId = newId();
  await inCash(addEntry, {id: entryId, direction: 'out', amount: 20_00, reason: 'Tea'});
  await inCash(correctEntry, {entryId, direction: 'out', amount: 40_00, reason: 'Tea'});
  const transferId = await recordOf(await act(sendCash, {toBranchId: north, amount: 15_000_00}));
  await act(receiveCash, {transferId}, shiftOn(phone, north));

  await onDay(45);
  const {items} = await loanFile(phone.shop.store.db, bangles);
  await inCash(events.releaseItem, {loanId: bangles, itemId: items[1].id, agreed: 21_800_00});
  const slip = await recordOf(await inCash(takePayment, {loanId: chain, amount: 100_00}));
  await act(events.voidEntry, {loanId: chain, eventId: slip, reason: 'Wrong loan'});
  const holdId = await recordOf(await act(events.placeHold, {loanId: chain, authority: 'police', reference: '7/27'}));
  await act(events.liftHold, {loanId: chain, holdId, reason: 'Cleared'});
  await act(events.reportLostTicket, {loanId: chain});
  await act(recordReminder, {loanId: ring, kind: 'overdue', channel: 'sms'});
  await act(recordNotice, {loanId: ring, kind: 'overdue'});

  await onDay(60);
  await act(events.waiveInterest, {loanId: bangles, amount: 100_00, reason: 'Regular'});
  await inCash(renewLoan, {loanId: bangles, interest: 'pay', agreed: 300_00});
  await inCash(events.topUpLoan, {loanId: bangles, amount: 5000_00});
  await act(forfeitLoan, {loanId: ring});
  const sale = await recordOf(await inCash(sellGoods, {loanId: ring, amount: 8000_00, costs: 100_00}));
  await act(finishAudit);
  await act(closeDay, {loose: 132_450_00, reason: 'Short by ten'});
  const late = await inCash(refundCredit, {loanId: ring, targetId: sale, agreed: 2700_00});
  await inCash(addEntry, {direction: 'in', amount: 10_00, reason: 'Found under the till'});
  await phone.sync();
  await act(acknowledge, [{subjectId: late, branchId: owner.branchId}]);

  await onDay(75);
  await otherPhone.sync();
  await act(saveBranch, {name: 'East', code: 'EAST'}, shiftOn(otherPhone));
  await otherPhone.sync();
  await act(saveBranch, {name: 'East Gate', code: 'EAST'});
  await phone.sync();
  await inCash(takePayment, {loanId: chain, amount: 991_00}, clerk);
  await lend(meena, 2000_00, [4000_00], {item: {photoKey: await phone.shop.photos.add(PHOTOS.unsent, 'image/jpeg')}});
}
