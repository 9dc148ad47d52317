import {randomUUID as uuid} from 'node:crypto';
import {recordRules} from '@core/records';
import {aboutOf, differencesOf, headingOf, wasOverwritten} from '@/features/activity/describe';
import {activityLog, type LoggedAction} from '@/features/activity/queries';
import {WORDINGS, type FieldName} from '@/features/activity/values';
import {saveBranch} from '@/features/branches/actions';
import {deleteCustomer, saveCustomer} from '@/features/customers/actions';
import {createLoan} from '@/features/pledge/actions';
import {saveSettings} from '@/features/settings/actions';
import {saveStaff} from '@/features/staff/actions';
import {i18n, t} from '@/i18n';
import {createFormat, DEFAULT_STYLE} from '@/lib/format';
import {noteIncident, perform, type Shift} from '@/session';
import {findRecord} from '@/store';
import {testShops} from '../support/shop';

const openShop = testShops();
const FIRST = {offset: 0, limit: 50};
const RAVI = {name: 'Ravi Menon', phone: '9000000001'};
const reader = {t, format: createFormat({...DEFAULT_STYLE, language: 'en'}), branchName: () => 'Main branch'};

const heading = ({main}: LoggedAction) => headingOf(main, t);
const lines = ({steps}: LoggedAction) =>
  steps
    .flatMap(step => differencesOf(step, reader))
    .map(({label, was, now}) => `${label}: ${was ? `${was} → ` : ''}${now}`);

async function lend(shift: Shift, customerId: string) {
  const [id, itemId] = [uuid(), uuid()];
  const items = [{id: itemId, description: 'Chain', appraisedValue: 20_000_00}];
  return {id, itemId, actionId: await createLoan(shift, uuid(), {id, customerId, principal: 10_000_00, items})};
}

test('every field that the log shows has a label', () => {
  const unlabelled = Object.entries(recordRules).flatMap(([type, {schema}]) =>
    Object.keys(schema.shape).filter(
      name =>
        WORDINGS[name as FieldName] !== null &&
        !i18n.exists(`activity.field.${name}`) &&
        !(type === 'business' && i18n.exists(`settings.field.${name}`)),
    ),
  );
  expect(unlabelled).toEqual([]);
});

test('edits read as old and new values, with no PIN hash or whole ID number', async () => {
  const {owner, db, branchId} = await openShop();
  const id = await saveCustomer(owner, uuid(), {...RAVI, idNumber: 'Z11112222'});
  await saveCustomer(owner, uuid(), {...RAVI, id, idNumber: 'Z33334444', address: '4 Hill Road'});
  await saveStaff(owner, uuid(), {id: owner.staffId, pin: '97531', permissions: {void: true, cashOut: false}});
  await saveSettings(owner, uuid(), {cashLimit: 20_000_00, extras: ['holds']});
  await deleteCustomer(owner, uuid(), {customerId: id});

  const log = await activityLog(db, {branchIds: [branchId]}, FIRST);
  expect(log.slice(0, 5).map(heading)).toEqual([
    'Customer deleted',
    'Settings changed',
    'Staff member changed',
    'Customer changed',
    'Customer added',
  ]);
  expect(log.slice(1, 4).map(action => lines(action).sort())).toEqual([
    ['Cash limit: None → ₹20,000.00', 'Switched on: Police and court holds'],
    ['PIN: changed', 'Switched off: Take cash out', 'Switched on: Void entries'],
    ['Address: None → 4 Hill Road', 'ID number: •••• 2222 → •••• 4444'],
  ]);
  expect(log.flatMap(lines).join()).not.toMatch(/Z1111|Z3333|[0-9a-f]{12}|\[object/);
});

test('pages hold each action once', async () => {
  const {owner, db, branchId, hire} = await openShop();
  const clerk = await hire();
  const customerId = await saveCustomer(owner, uuid(), RAVI);
  const made = [];
  for (let count = 0; count < 7; count++) {
    made.unshift((await lend(clerk, customerId)).actionId);
  }
  const scope = {branchIds: [branchId], staffId: clerk.staffId};
  const pages = await Promise.all([0, 3, 6].map(offset => activityLog(db, scope, {offset, limit: 3})));
  expect(pages.flat().map(action => action.actionId)).toEqual(made);
  expect((await activityLog(db, {branchIds: [branchId], topic: 'customers'}, FIRST)).map(heading)).toEqual([
    'Customer added',
  ]);
});

test("a loan's and a customer's log stay within the branches given", async () => {
  const {owner, db, branchId} = await openShop();
  const elsewhere = {...owner, branchId: await saveBranch(owner, uuid(), {name: 'Market Road', code: 'MKT'})};
  const customerId = await saveCustomer(owner, uuid(), RAVI);
  const here = await lend(owner, customerId);
  const there = await lend(elsewhere, customerId);
  await noteIncident(elsewhere, {kind: 'idRevealed', subjectId: customerId});
  await noteIncident(owner, {kind: 'printed', subjectId: here.actionId});
  await perform(owner, uuid(), async work =>
    work.edit((await findRecord(work.db, 'item', here.itemId))!, {description: 'Gold chain'}),
  );

  const headings = async (subject: object) =>
    (await activityLog(db, {branchIds: [branchId], ...subject}, FIRST)).map(heading);
  const ofLoan = ['Item changed', 'Receipt printed or shared', 'Loan made'];
  expect(await headings({loanId: here.id})).toEqual(ofLoan);
  expect(await headings({customerId})).toEqual([...ofLoan, 'Customer added']);
  expect(await headings({loanId: there.id})).toEqual([]);

  const seen = await activityLog(db, {branchIds: [branchId], topic: 'access'}, FIRST);
  expect(seen.map(({main}) => aboutOf(main, reader))).toEqual([
    expect.stringMatching(/^Loan · MAIN-00001.* · ₹10,000.00$/),
    'Customer · Ravi Menon',
  ]);
});

test('of two offline edits, both phones show the one that lost', async () => {
  const {owner, device, addDevice, shiftOn, branchId, server} = await openShop();
  const id = await saveCustomer(owner, uuid(), RAVI);
  await device.sync();
  const second = await addDevice();
  server.clock.advance(1000);
  await saveCustomer(shiftOn(second), uuid(), {...RAVI, id, address: 'Earlier'});
  server.clock.advance(1000);
  await saveCustomer(owner, uuid(), {...RAVI, id, address: 'Later'});
  for (const phone of [device, second, device]) {
    await phone.sync();
  }
  for (const phone of [device, second]) {
    const log = await activityLog(phone.shop.store.db, {branchIds: [branchId], customerId: id}, FIRST);
    expect(log.map(({main}) => [main.version.fields.address, wasOverwritten(main)])).toEqual([
      ['Later', false],
      ['Earlier', true],
      ['', false],
    ]);
  }
});
