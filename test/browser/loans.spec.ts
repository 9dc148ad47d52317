import {readFileSync} from 'node:fs';
import {takePayment} from '@/features/loans/actions';
import {workOnLoan} from '@/session';
import {loanFile} from '@/store';
import {expect, test, type Phone, type SeededShop} from '../support/browser';

/** A line of figures: its label and its value. */
const shows = (phone: Phone, label: string, value: string) =>
  expect(phone.page.getByText(label, {exact: true}).filter({visible: true}).last().locator('../..')).toHaveText(
    label + value,
  );

const openLoan = (phone: Phone, number = 'MAIN-00001') => phone.find(number);
const pick = (phone: Phone, role: 'tab' | 'radio', name: string) => phone.page.getByRole(role, {name}).click();

async function eventsOf(shop: SeededShop, loanId: string) {
  await shop.device.sync();
  return (await loanFile(shop.db, loanId))!.events.map(event => event.type).sort();
}

test('10,000 at 2% owes 200.00 after 30 days, and shows how', async ({shop, world, openPhone}) => {
  await shop.loan();
  const phone = await openPhone();
  await openLoan(phone);
  await shows(phone, 'Interest due', '₹0.00');
  await world.passDays(30);
  await shows(phone, 'Interest due', '₹200.00');

  await pick(phone, 'tab', 'Interest');
  await expect(phone.text('₹10,000.00 at 2% a month for 30 days')).toBeVisible();
  await shows(phone, 'To redeem on 1 Apr 2027', '₹10,600.00');
});

test('9,000 on items worth 6,000 and 3,000 gives shares of 6,000 and 3,000', async ({shop, openPhone}) => {
  const items = [
    {description: 'Bangle', appraisedValue: 6000_00, category: 'Gold', weightG: 12.5, purity: '22K'},
    {description: 'Anklet', appraisedValue: 3000_00},
  ];
  const loanId = await shop.loan({principal: 9000_00, items});
  const phone = await openPhone();
  const item = (name: string) => phone.page.getByRole('group', {name});
  await openLoan(phone);
  await expect(item('Bangle')).toContainText('Share of principal₹6,000.00');
  await expect(item('Anklet')).toContainText('Share of principal₹3,000.00');

  await shop.act(takePayment, {loanId, amount: 3000_00, method: 'cash'});
  await expect(item('Bangle')).toContainText('Share of principal₹4,000.00');
  await expect(item('Anklet')).toContainText('Share of principal₹2,000.00');
});

test('500 against 200 of interest leaves 9,700 of 10,000: offline, once, and on a second phone', async ({
  shop,
  world,
  openPhone,
}) => {
  const loanId = await shop.loan();
  await world.passDays(30);
  const [phone, second] = [await openPhone(), await openPhone()];
  await phone.airplaneMode(true);
  await openLoan(phone);
  await phone.tap('Take payment');
  await expect(phone.field('Amount')).toHaveValue('200');

  await phone.field('Amount').fill('₹1,00,000.00');
  await phone.field('Amount').press('Enter');
  await expect(phone.text('This is more than the ₹10,200.00 that settles the loan.')).toBeVisible();
  await phone.field('Amount').fill('58,99');
  await expect(phone.button('Take ₹58.99')).toBeVisible();

  await phone.field('Amount').fill('500');
  await shows(phone, 'To interest', '₹200.00');
  await shows(phone, 'Principal after this', '₹9,700.00');
  await phone.button('Take ₹500.00').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
    document.activeElement!.dispatchEvent(new KeyboardEvent('keydown', {key: 'Enter', bubbles: true}));
  });
  await expect(phone.text(/^Payment receipt$/i)).toBeVisible();
  await phone.tap('Back');
  await shows(phone, 'Principal', '₹9,700.00');

  await phone.airplaneMode(false);
  await openLoan(second);
  await shows(second, 'Principal', '₹9,700.00');
  expect(await eventsOf(shop, loanId)).toEqual(['payment']);
});

test('500 against 200 of interest leaves 9,800 of 10,100, by two methods too', async ({shop, world, openPhone}) => {
  const loanId = await shop.loan({principal: 10100_00});
  await world.passDays(30);
  await shop.act(takePayment, {loanId, amount: 2_00, method: 'cash'});
  const phone = await openPhone();
  await openLoan(phone);
  await phone.tap('Take payment');
  await phone.field('Amount').fill('500');
  await shows(phone, 'To interest', '₹200.00');
  await phone.tap('Two methods');
  await phone.field('Second part').fill('350');
  await expect(phone.text('Cash: ₹150.00')).toBeVisible();
  await phone.tap('Take ₹500.00');
  await expect(phone.text(/^Payment receipt$/i)).toBeVisible();
  await expect(phone.text('₹9,800.00')).toBeVisible();

  await phone.tap('Back');
  await pick(phone, 'tab', 'History');
  await expect(phone.row('Payment of ₹350.00')).toContainText('MAIN-R00002 · Bank');
  await expect(phone.row('Payment of ₹150.00')).toContainText('MAIN-R00002 · Cash');
  await phone.row('Payment of ₹2.00').click();
  await expect(phone.text(/^Payment receipt$/i)).toBeVisible();
});

test('a clerk takes interest, renews and releases offline', async ({shop, world, openPhone}) => {
  const loanId = await shop.loan();
  await world.passDays(30);
  const phone = await openPhone({as: await shop.hire()});
  await phone.airplaneMode(true);
  for (const [action, confirm, receipt] of [
    ['Take payment', 'Take ₹200.00', /^Payment receipt$/i],
    ['Renew', 'Renew to 1 Jul 2027', /^Renewal receipt$/i],
    ['Release', 'Take ₹10,000.00 and release', /^Release receipt$/i],
  ] as const) {
    await openLoan(phone);
    await expect(phone.button('Mark forfeited')).toBeHidden();
    await phone.tap(action);
    await phone.tap(confirm);
    await expect(phone.text(receipt)).toBeVisible();
    for (let screensOverHome = 3; screensOverHome > 0; screensOverHome -= 1) {
      await phone.tap('Back');
    }
  }
  await phone.airplaneMode(false);
  await expect.poll(() => eventsOf(shop, loanId)).toEqual(['payment', 'payment', 'release', 'renewal']);
});

test('an overdue loan is renewed at a new rate, and another is forfeited', async ({shop, world, openPhone}) => {
  await shop.loan();
  const forfeited = await shop.loan({principal: 25000_00});
  await world.passDays(120);
  await shop.loan({principal: 4000_00});
  const phone = await openPhone();
  await phone.airplaneMode(true);
  await phone.open('Loans');
  await phone.tap('Sort loans');
  await pick(phone, 'radio', 'Largest principal first');
  const top = async (words: string) => (await phone.row(words).boundingBox())!.y;
  await expect.poll(async () => (await top('₹25,000.00')) < (await top('₹4,000.00'))).toBe(true);
  await pick(phone, 'radio', 'Overdue 2');
  await expect(phone.row('MAIN-00003')).toBeHidden();

  await phone.row('MAIN-00001').click();
  await phone.tap('Renew');
  await phone.tap('More actions');
  await phone.tap('Renew at a new rate');
  await phone.field('Monthly rate from today').fill('2,5');
  await phone.tap('Take ₹800.00 and renew');
  await expect(phone.text(/^Renewal receipt$/i)).toBeVisible();
  await phone.tap('Back');
  await expect(phone.text('Active')).toBeVisible();
  await shows(phone, 'Due date', '1 Jul 2027');
  await shows(phone, 'Interest rate', '2.5% a month');
  await expect(phone.button('Renew')).toBeVisible();
  await expect(phone.button('Mark forfeited')).toBeHidden();
  await phone.tap('Back');

  await phone.row('MAIN-00002').click();
  await phone.tap('Mark forfeited');
  await phone.tap('Forfeit the items');
  await expect(phone.text('Owing when forfeited on 1 May 2027')).toBeVisible();
  await expect(phone.text('₹27,000.00')).toBeVisible();
  await expect(phone.button('Take payment')).toBeHidden();
  await phone.airplaneMode(false);
  await expect.poll(() => eventsOf(shop, forfeited)).toEqual(['forfeit']);
});

test('a release waits for a hold, finds the packet, and records a waiver and who came', async ({
  shop,
  world,
  openPhone,
}) => {
  await shop.settings({extras: ['packets', 'holds']});
  const picture = readFileSync('ios/Pledgewell/Images.xcassets/AppIcon.appiconset/icon.png');
  const photoKey = await shop.device.shop.photos.add(picture, 'image/png');
  const items = [{description: 'Gold chain', appraisedValue: 20000_00, photoKey}];
  const loanId = await shop.loan({items, packet: {packetNo: 'P-118', place: 'Safe 2, tray C'}});
  const add = (type, fields) => shop.write(async work => (await workOnLoan(work, loanId)).add(type, fields));
  await world.passDays(64);
  await add('hold', {authority: 'police', reference: 'Case 7'});
  const [hold] = (await loanFile(shop.db, loanId))!.events;
  await add('lostTicket', {});
  const phone = await openPhone();
  await openLoan(phone);
  await expect(phone.text('Police hold: Case 7')).toBeVisible();
  await phone.tap('Release');
  await expect(phone.text(/under a police or court hold/)).toBeVisible();
  await phone.tap('Back');

  await add('holdLift', {targetId: hold.id, reason: 'Case closed'});
  await phone.tap('Take payment');
  await phone.field('Amount').fill('10,426.67');
  await phone.tap('Release the items');
  await expect(phone.text('Hand over')).toBeVisible();
  await expect(phone.text('Safe 2, tray C')).toBeVisible();
  await expect(phone.text('The ticket was reported lost')).toBeVisible();
  await expect(phone.page.getByRole('img', {name: 'Gold chain'})).toBeVisible();
  await phone.tap('More actions');
  await phone.tap('Waive some interest');
  await phone.field('Interest to waive').fill('26.67');
  await phone.field('Collected by').fill('Meera Menon');
  await phone.tap('Take ₹10,400.00 and release');
  await expect(phone.text('Fill this in.')).toBeVisible();
  await phone.field('Reason for the waiver').fill('Old customer');
  await phone.tap('Take ₹10,400.00 and release');
  await expect(phone.text(/^Release receipt$/i)).toBeVisible();

  await phone.tap('Back');
  await expect(phone.text('Released')).toBeVisible();
  await pick(phone, 'tab', 'History');
  await expect(phone.row('Items handed back')).toContainText('Collected by Meera Menon');
  await expect(phone.row('₹26.67 of interest waived')).toContainText('Old customer');
});

test('a voided payment stays in the history, and a paid loan awaits collection', async ({shop, world, openPhone}) => {
  const loanId = await shop.loan();
  const paid = await shop.loan();
  await world.passDays(30);
  await shop.act(takePayment, {loanId: paid, amount: 10200_00, method: 'cash'});
  await shop.act(takePayment, {loanId, amount: 500_00, method: 'cash'});
  await shop.write(async work => {
    const loan = await workOnLoan(work, loanId);
    await loan.add('void', {targetId: loan.history.events[0].id, reason: 'Wrong loan'});
  });
  await world.passDays(90);
  const phone = await openPhone();
  await phone.open('Loans');
  await expect(phone.row('MAIN-00002')).toContainText('Awaiting collection');
  await phone.row('MAIN-00001').click();
  await shows(phone, 'Interest due', '₹800.00');
  await pick(phone, 'tab', 'History');
  await expect(phone.row('Payment of ₹500.00')).toContainText('VOID');
  await expect(phone.text('Voided: Payment of ₹500.00')).toBeVisible();
});
