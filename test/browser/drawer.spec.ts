import {randomUUID} from 'node:crypto';
import {addEntry} from '@/features/ledger/actions';
import {expect, test} from '../support/browser';
import {expectBalances} from '../support/browser/ledger';
import {missingFrom, readPdf} from '../support/pdf';

test('the drawer is counted offline, and an entry that arrives late shrinks the difference and reaches the owner', async ({
  shop,
  openPhone,
}) => {
  await shop.settings({extras: ['dayClose']});
  await shop.loan();
  const counter = await openPhone({as: await shop.hire(), pairedTo: shop.branchId});
  await addEntry(shop.owner, randomUUID(), {direction: 'out', amount: 100_00, reason: 'Courier'});

  await counter.open('Ledger');
  await counter.airplaneMode(true);
  await counter.row('Close the day').click();
  await counter.field('Number of ₹500').fill('179');
  await counter.field('Number of ₹500').press('Enter');
  await expect(counter.field('Number of ₹200')).toBeFocused();
  await counter.field('Number of ₹100').fill('3.5');
  await counter.tap(/^Close with/);
  await expect(counter.text('Enter a whole number.')).toBeVisible();
  await counter.field('Number of ₹100').fill('3');
  await counter.field('Other cash').fill('80');
  await expect(counter.text('₹120.00 short')).toBeVisible();
  await counter.tap('Close with ₹89,880.00');
  await expect(counter.text(/Say why/)).toBeVisible();
  await counter.field('Reason').fill('Not found yet');
  await counter.tap('Close with ₹89,880.00');
  await counter.tap('Share');
  const summary = await readPdf((await counter.lastFile('shared')).bytes);
  expect(summary.pages).toHaveLength(1);
  expect(missingFrom(summary.text, ['₹89,880.00', '₹120.00 short', '₹500 × 179', 'Not found yet', 'Arun Das'])).toEqual(
    [],
  );
  await counter.tap('Back');
  await counter.tap('Next day');
  await expectBalances(counter, '₹89,880.00', '₹89,880.00');
  await counter.airplaneMode(false);

  const owner = await openPhone();
  await owner.open('Ledger');
  await expect(owner.row('Day closed')).toContainText('₹120.00 short');
  await shop.device.sync();
  await expect(owner.row('Day closed')).toContainText('₹20.00 short');
  await expect(owner.row('Courier')).toContainText('After close');
  await owner.tap('Count again');
  await expect(owner.field('Number of ₹500')).toHaveValue('179');
  await owner.field('Number of ₹20').fill('1');
  await owner.tap('Close with ₹89,900.00');
  await expect(owner.heading('Day summary')).toBeVisible();
  await expectBalances(counter, '₹89,900.00', '₹89,900.00');

  await owner.tap('Back');
  await owner.open('Home');
  await owner.tap(/^Alerts/);
  await owner.row(/attention/).click();
  await expect(owner.text(/Courier/)).toBeVisible();
});

test('cash sent to another branch is in transit until it is accepted or taken back', async ({shop, openPhone}) => {
  await shop.settings({extras: ['transfers']});
  const market = await shop.branch();
  const sender = await openPhone();
  const receiver = await openPhone({as: await shop.hire({branchId: market}), pairedTo: market});
  await receiver.open('Ledger');
  await sender.open('Ledger');
  await sender.airplaneMode(true);
  await sender.tap('Transfers');
  for (const amount of ['5,000.00', '20,000.00']) {
    await sender.tap('Send cash');
    await sender.field('Amount').fill(amount);
    await sender.tap(`Send ₹${amount}`);
    await expect(sender.field('Amount')).toBeHidden();
  }
  await sender.airplaneMode(false);

  await expect(receiver.row('₹20,000.00')).toContainText('In transit');
  await expectBalances(receiver, '₹0.00', '₹0.00');
  await receiver.airplaneMode(true);
  await receiver.row('₹20,000.00').click();
  await receiver.button('Accept').first().click();
  await receiver.tap('Accept ₹20,000.00');
  await expect(receiver.text('Accepted')).toBeVisible();
  await receiver.tap('Back');
  await expectBalances(receiver, '₹0.00', '₹20,000.00');
  await receiver.airplaneMode(false);

  await expect(sender.text('Accepted')).toBeVisible();
  await sender.tap('Take back');
  await sender.tap('Take back ₹5,000.00');
  await sender.tap('Back');
  await expectBalances(sender, '₹1,00,000.00', '₹80,000.00');
  await expect(sender.row('Taken back from Market Road')).toContainText('+₹5,000.00');
  await expect(receiver.row('Received from Main branch')).toContainText('+₹20,000.00');
  await expect(receiver.text('In transit')).toBeHidden();
});
