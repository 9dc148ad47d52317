// Every action of every feature, with the right that it needs. A new action fails here until it has a row.
import {randomUUID as newId} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {GRANTABLE} from '@core/records';
import {loanFile} from '@/store';
import {contentsOf, testCounters} from '../support/counter';
import {day} from '../support/histories';
import {importFile} from '../support/importing';
import {csv} from '../support/registers';

const files = readdirSync('src/features', {recursive: true})
  .filter(file => /\bactions\b.*\.ts$/.test(file))
  .map(file => resolve('src/features', file));
const actions = Object.assign({}, ...files.map(file => require(file)));
const actionNames = files.flatMap(
  file =>
    readFileSync(file, 'utf8').match(/(?<=export (async )?function )\w+(?=\(\s*shift: Shift,\s*actionId\b)/g) ?? [],
);

const TODAY = 120;
const ANYONE = 'anyone';
const reason = 'Slip';
const method = 'cash';

/** A shop in which every action has something to act on. */
async function furnish({act, lend, onDay, entryOf, stateOf, owner, customerId, db}) {
  const named = name => lend(10_000_00, [9_000_00, 9_000_00]).then(loanId => [name, {loanId, method}]);
  const loans = Object.fromEntries(
    await Promise.all(['open', 'renewed', 'redeemed', 'held', 'released', 'forfeited', 'sold'].map(named)),
  );
  const pastEntry = {entryId: newId()};
  const entry = {entryId: newId()};
  const cashIn = {direction: 'in', amount: 100, reason};
  await act(actions.addEntry, {...cashIn, id: pastEntry.entryId});
  onDay(TODAY);
  await act(actions.addEntry, {...cashIn, id: entry.entryId});
  await act(actions.placeHold, {...loans.held, authority: 'police', reference: 'FIR 12'});
  await act(actions.forfeitLoan, loans.sold);

  const toBranchId = await actions.saveBranch(owner, newId(), {name: 'North', code: 'N'});
  const sent = await act(actions.sendCash, {toBranchId: owner.branchId, amount: 100}, {...owner, branchId: toBranchId});
  const refusedId = await act(actions.takePayment, {...loans.open, amount: 100});
  await db.updateTable('outbox').set({refusalCode: 'notAllowed'}).where('actionId', '=', refusedId).execute();
  const {plan, batchId} = await importFile(owner, csv('Name,Phone', 'Tara,9000000004'), day(TODAY));
  return {
    ...loans,
    plan,
    batchId,
    customerId,
    cashIn,
    entry,
    pastEntry,
    toBranchId,
    refusedId,
    otherId: await actions.saveCustomer(owner, newId(), {name: 'Uma', phone: '9000000002'}),
    pledge: {customerId, principal: 1_000_00, items: [{description: 'Ring', appraisedValue: 90_000_00}]},
    itemId: (await loanFile(db, loans.open.loanId)).items[0].id,
    holdId: (await stateOf(loans.held.loanId)).holdIds[0],
    transferId: (await entryOf(sent)).eventId,
    payment: await entryOf(refusedId),
    release: await entryOf(await act(actions.releaseLoan, loans.released)),
    forfeit: await entryOf(await act(actions.forfeitLoan, loans.forfeited)),
    sale: await entryOf(await act(actions.sellGoods, {...loans.sold, amount: 11_000_00})),
  };
}

const tableFor = shop => [
  ['createLoan', 'changeRate', {...shop.pledge, ratePct: 1}],
  ['createLoan', 'backdate', {...shop.pledge, startDate: day(TODAY - 1)}],
  ['createLoan', 'lendingLimit', {...shop.pledge, principal: 11_000_01}],
  ['renewLoan', 'changeRate', {...shop.open, interest: 'pay', ratePct: 1}],
  ['releaseLoan', 'waive', {...shop.open, waive: 100, waiverReason: reason}],
  ['waiveInterest', 'waive', {...shop.open, amount: 1, reason}],
  ['topUpLoan', 'lendingLimit', {...shop.open, amount: 1_000_01}],
  ['voidEntry', 'void', shop.payment],
  ['voidEntry', 'reopen', shop.release],
  ['voidEntry', 'reopen', shop.forfeit],
  ['voidEntry', 'reopen', shop.sale],
  ['voidEntry', 'liftHold', {...shop.held, eventId: shop.holdId, reason}],
  ['voidLoan', 'void', {...shop.open, reason}],
  ['liftHold', 'liftHold', {...shop.held, holdId: shop.holdId, reason}],
  ['recordNotice', 'backdate', {...shop.open, kind: 'overdue', date: day(TODAY - 1)}],
  ['forfeitLoan', 'forfeit', shop.open],
  ['forfeitLoans', 'forfeit', {loanIds: [shop.open.loanId]}],
  ['sellGoods', 'forfeit', {...shop.forfeited, amount: 100}],
  ['refundCredit', 'cashOut', {...shop.sold, targetId: shop.sale.eventId, agreed: 200_00}],
  ['addEntry', 'cashOut', {...shop.cashIn, direction: 'out'}],
  ['addEntry', 'editPastLedger', {...shop.cashIn, date: day(1)}],
  ['correctEntry', 'cashOut', {...shop.entry, amount: 1}],
  ['correctEntry', 'editPastLedger', {...shop.pastEntry, amount: 1}],
  ['removeEntry', 'cashOut', shop.entry],
  ['removeEntry', 'editPastLedger', shop.pastEntry],
  ['closeDay', 'editPastLedger', {date: day(1), reason}],
  ['sendCash', 'cashOut', {toBranchId: shop.toBranchId, amount: 100}],
  ['revealId', 'idPhotos', {customerId: shop.customerId}],
  ['revealBookIds', 'idPhotos', {book: 'pledges'}],
  ['mergeCustomers', 'mergeCustomers', {keptId: shop.customerId, mergedId: shop.otherId}],
  ['acknowledge', 'oversee', [{subjectId: shop.payment.eventId, branchId: null}]],
  ['retryRefused', 'oversee', shop.refusedId],
  ['discardRefused', 'oversee', shop.refusedId],
  ['saveStaff', 'manageStaff', {name: 'Friend', pin: '9753'}],
  ['saveBranch', 'manageBranches', {name: 'South', code: 'S'}],
  ['saveSettings', 'manageSettings', {graceDays: 9}],
  ['switchExtra', 'manageSettings', {extra: 'holds', on: true}],
  ['saveScheme', 'manageSettings', {name: 'Cheap', ratePct: 1, termMonths: 3}],
  ['setRateCap', 'manageSettings', {rateCapPct: 9}],
  ['setMetalRates', 'manageSettings', {gold: 7_000_00, silver: 90_00, loanToValuePct: 80}],
  ['saveTicketSettings', 'manageSettings', {licenceNo: 'L-1'}],
  ['saveWording', 'manageSettings', {kind: 'overdue', language: 'en', text: 'Please come in.'}],
  ['importRegister', 'moveData', {plan: shop.plan, file: {name: 'list.csv', digest: 'ab'}}],
  ['undoImport', 'moveData', {batchId: shop.batchId}],
  ['startPairing', 'manageDevices', shop.toBranchId],
  ['revokeDevice', 'manageDevices', {id: newId(), name: 'Counter'}],
  ['signOut', 'manageDevices', null],
  ['deleteBusiness', 'deleteBusiness', '000000'],

  ['saveCustomer', ANYONE, {name: 'Anil', phone: '9000000003'}],
  ['sharePhone', ANYONE, shop.otherId],
  ['deleteCustomer', ANYONE, {customerId: shop.otherId}],
  ['createLoan', ANYONE, shop.pledge],
  ['takePayment', ANYONE, {...shop.open, amount: 100}],
  ['paySeveralLoans', ANYONE, {customerId: shop.customerId, method, parts: [{...shop.open, amount: 100}]}],
  ['renewLoan', ANYONE, {...shop.renewed, interest: 'pay'}],
  ['releaseLoan', ANYONE, shop.redeemed],
  ['topUpLoan', ANYONE, {...shop.open, amount: 1_000_00}],
  ['correctItem', ANYONE, {...shop.open, itemId: shop.itemId, description: 'Chain'}],
  ['releaseItem', ANYONE, {...shop.open, itemId: shop.itemId}],
  ['movePacket', ANYONE, {...shop.open, packetNo: 'P7', place: ''}],
  ['reportLostTicket', ANYONE, shop.open],
  ['recordReminder', ANYONE, {...shop.open, kind: 'overdue', channel: 'sms'}],
  ['recordNotice', ANYONE, {...shop.open, kind: 'overdue'}],
  ['recordNotices', ANYONE, {loanIds: [shop.open.loanId], kind: 'overdue', lastDay: day(TODAY + 14)}],
  ['placeHold', ANYONE, {...shop.open, authority: 'court', reference: 'OS 4'}],
  ['addEntry', ANYONE, shop.cashIn],
  ['receiveCash', ANYONE, {transferId: shop.transferId}],
  ['closeDay', ANYONE, {reason}],
  ['finishAudit', ANYONE],
];

const openCounter = testCounters();

test('every action refuses a person without its right, and anyone deactivated, and changes nothing', async () => {
  const counter = await openCounter();
  const table = tableFor(await furnish(counter));
  expect([...new Set(table.map(([name]) => name))].sort()).toEqual(actionNames.sort());
  const dismissed = await counter.hire({role: 'owner', active: false});

  for (const [name, needs, input] of table) {
    // All other rights are given, so that it is this one that counts. What anyone may do is tried with none.
    const permissions = Object.fromEntries(GRANTABLE.map(right => [right, needs !== ANYONE && right !== needs]));
    const clerk = await counter.hire({permissions, lendingLimit: 11_000_00});
    const outcome = async shift => {
      const before = JSON.stringify(await contentsOf(counter.db));
      const refusedFor = await actions[name](shift, newId(), input).then(
        () => null,
        ({lacking, message}) => (lacking ? lacking.permissions.join() || 'lendingLimit' : message),
      );
      return {name, refusedFor, changed: JSON.stringify(await contentsOf(counter.db)) !== before};
    };
    expect(await outcome(dismissed)).toEqual({name, refusedFor: 'session.deactivated', changed: false});
    expect(await outcome(clerk)).toEqual({
      name,
      refusedFor: needs === ANYONE ? null : needs,
      changed: needs === ANYONE,
    });
  }
});
