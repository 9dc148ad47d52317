import {dayBalance, recordsOfType} from '@/store';
import {expect, FIRST_DAY, test, type SeededShop} from '../support/browser';
import {expectTexts, fromMenu, openTab} from '../support/browser/counter';
import {choose, fillItem, line, reachTerms} from '../support/browser/loanForm';

/** As another device has them. */
const synced = (shop: SeededShop, type: 'loan' | 'item' | 'packet') =>
  expect.poll(async () => {
    await shop.device.sync();
    return (await recordsOfType(shop.db, type)).map(record => record.fields);
  });

test('the owner shapes a scheme beside its example, and a loan takes it with one tap', async ({
  shop,
  world,
  openPhone,
}) => {
  await shop.customer();
  await shop.settings({extras: ['schemes']});
  const phone = await openPhone();
  const example = phone.row('Example interest');
  await phone.open('Schemes');
  await phone.row('Rate cap').click();
  await phone.field('Highest monthly rate').fill('3');
  await phone.tap('Save');
  await phone.tap('New scheme');
  await expect(example).toContainText('₹426.67');
  await phone.field('Scheme name').fill('Monthly gold');
  await phone.field('How time is counted').selectOption('Each started month in full');
  await expect(example).toContainText('₹600.00');
  await phone.field("First month's interest in advance").click();
  await phone.field('Fixed fee').fill('50');
  await phone.tap('Add a rate by loan size');
  await phone.field('Loans from').fill('15000');
  await phone.field('Their rate').fill('1.5');
  await phone.tap('Add a rate step');
  await phone.field('New rate').fill('3.5');
  await phone.tap('Save scheme');
  await expect(phone.page.getByRole('alert')).toContainText('3%');
  await phone.field('New rate').fill('2.5');
  await example.click();
  await expect(line(phone, 'Customer gets')).toContainText('₹9,750.00');
  await phone.tap('Done');
  await phone.tap('Save scheme');
  await expect(phone.row('Monthly gold')).toContainText('2% a month for 3 months');

  await phone.tap('Back');
  await phone.open('New loan');
  await reachTerms(phone);
  await choose(phone, 'Monthly gold');
  await phone.field('Principal').fill('15000');
  await expect(phone.field('Monthly rate')).toHaveValue('1.5');
  await phone.field('Principal').fill('10000');
  await expect(line(phone, 'Customer gets')).toContainText('₹9,750.00');
  await phone.tap('Lend ₹10,000.00');
  await synced(shop, 'loan').toMatchObject([{ratePct: 2, fee: 50_00, scheme: {counting: 'startedMonths'}}]);
  expect((await dayBalance(shop.db, shop.branchId, FIRST_DAY)).closing).toBe(90_250_00);

  await world.goTo('2027-03-01');
  await fromMenu(phone, 'Open the loan');
  await openTab(phone, 'Interest');
  await expectTexts(phone, 'Minimum, from 1 Jan 2027', '₹10,000.00 at 2% a month for 1 month beyond the minimum');
});

test("gold is valued at today's rate, and a serial that is already in pledge warns", async ({shop, openPhone}) => {
  await shop.loan({items: [{description: 'Phone', appraisedValue: 20_000_00, serial: '3569-3803'}]});
  await shop.settings({extras: ['valuation', 'serials', 'packets', 'cashDetails']});
  const phone = await openPhone();
  await phone.open('New loan');
  await phone.row('Ravi Menon').click();
  await phone.field('Description').fill('Bangle');
  await phone.field('Gross weight').fill('10.5');
  await phone.field('Stones').fill('0.5');
  await phone.field('Purity').fill('916');
  await phone.tap("Set today's rate");
  await phone.field('Pure gold, per gram').fill('7000');
  await phone.field('Loan-to-value').fill('70');
  await phone.tap("Save today's rates");
  await expect(phone.field('Appraised value')).toHaveValue('64,120');
  await expect(line(phone, 'Most to lend (70%)')).toContainText('₹44,884.00');

  await phone.tap('Add item');
  await fillItem(phone, 'Blue phone', '8000');
  await phone.field('Category').selectOption('Phone');
  await phone.field('Serial number or IMEI').fill('35693803');
  await expect(phone.text('Already in pledge on MAIN-00001, from Ravi Menon.')).toBeVisible();
  await phone.tap('Next');
  await phone.field('Principal').fill('60000');
  await expect(phone.text("This is more than 70% of the items' value.")).toBeVisible();
  await choose(phone, 'Bank');
  await phone.field('Packet').fill('41');
  await phone.field('Kept in').fill('Tray 2');
  await phone.tap('Lend ₹60,000.00');
  await synced(shop, 'packet').toMatchObject([{packetNo: '41', place: 'Tray 2'}]);
  await synced(shop, 'item').toContainEqual(expect.objectContaining({purity: '22K', appraisedValue: 64_120_00}));
  expect((await dayBalance(shop.db, shop.branchId, FIRST_DAY)).closing).toBe(90_000_00);
});

test('a quote needs no customer, and turns into a loan', async ({shop, openPhone}) => {
  await shop.customer();
  await shop.settings({extras: ['valuation']});
  await shop.write(work => work.put('metalRate', {date: work.today, gold: 7_000_00, silver: 100_00}));
  const phone = await openPhone();
  await phone.tap('Quote');
  await expect(phone.field('Principal')).toBeFocused();
  await phone.field('Principal').fill('10000');
  await expect(line(phone, 'To redeem then')).toContainText('₹10,600.00');
  await expect(line(phone, 'After 1 month')).toContainText('₹10,206.67');
  await phone.field('Term in months').fill('6');
  await choose(phone, 'Silver');
  await phone.field('Gross weight').fill('200');
  await choose(phone, '925');
  await phone.row('Most to lend').click();

  await phone.tap('Make this loan');
  await phone.row('Ravi Menon').click();
  await phone.field('Description').fill('Anklets');
  await phone.tap('Next');
  await phone.tap('Lend ₹13,875.00');
  await synced(shop, 'loan').toMatchObject([{principal: 13_875_00, termMonths: 6}]);
  await synced(shop, 'item').toMatchObject([{category: 'Silver', weightG: 200, appraisedValue: 18_500_00}]);
});
