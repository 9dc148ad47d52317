import {recordNotice} from '@/features/auctions/actions';
import {expect, test} from '../support/browser';
import {expectLine, expectReceipt, expectTexts, fromMenu, giveReason, openTab} from '../support/browser/counter';
import {expectBalances} from '../support/browser/ledger';
import {chooseDay} from '../support/browser/loanForm';

test('offline: from notice and hold to forfeit, sale and the surplus paid back', async ({shop, world, openPhone}) => {
  await shop.settings({extras: ['auctions', 'holds'], noticeDays: 14});
  const pledge = (description: string, principal: number) =>
    shop.loan({principal, items: [{description, appraisedValue: 2 * principal}]});
  await pledge('Necklace', 50_000_00);
  const noticed = [await pledge('Bangle', 10_000_00), await pledge('Watch', 5_000_00)];
  await pledge('Ring', 1_000_00);
  await world.passDays(400);
  for (const loanId of noticed) {
    await shop.act(recordNotice, {loanId, kind: 'auction'});
  }
  await world.passDays(20);
  const phone = await openPhone();
  await phone.airplaneMode(true);

  await phone.find('MAIN-00003');
  await fromMenu(phone, 'Police or court hold');
  await phone.tap('Place the hold');
  await expectTexts(phone, 'Fill this in.');
  await phone.field('Case or order number').fill('FIR 12/28');
  await phone.tap('Place the hold');
  await expectTexts(phone, 'Police hold: FIR 12/28');
  await phone.tap('Release');
  await expectTexts(phone, /^These items are under a police or court hold. They cannot/);
  await phone.tap('Back');
  await fromMenu(phone, 'Void this loan');
  await expectTexts(phone, /The loan cannot be voided until it is lifted/);

  await phone.restart();
  await phone.airplaneMode(true);
  await phone.open('Forfeit loans');
  await expect(phone.row('MAIN-00003')).toContainText('Under a police or court hold');
  await expect(phone.row('MAIN-00001')).toContainText('No notice yet');
  await phone.row('MAIN-00001').click();
  await fromMenu(phone, 'Record a notice');
  await expectTexts(phone, /can be forfeited from 10 Mar 2028/);
  await chooseDay(phone, 'Sent or handed over on', '2028-02-01');
  await expectTexts(phone, /can be forfeited from 25 Feb 2028/);
  await phone.tap('Record the notice');
  await expectLine(phone, 'Last notice', '1 Feb 2028');
  await phone.tap('Back');

  await phone.row('MAIN-00003').click();
  await phone.tap('Lift the hold');
  await giveReason(phone, 'Case closed', 'Lift the hold');
  await expect(phone.text('Police hold: FIR 12/28')).toBeHidden();
  await phone.tap('Back');

  await phone.page.getByText('Choose 3 that are ready').click();
  await phone.tap('Forfeit 3 loans');
  await expectLine(phone, 'Owing today', '₹83,200.00');
  await phone.tap('Forfeit the items');
  await expectTexts(phone, '3 loans are forfeited');
  await expect(phone.page.getByRole('checkbox')).toHaveCount(0);

  await phone.open('Forfeited stock');
  await expectTexts(phone, '₹83,200.00');
  await phone.row('Bangle').click();
  await phone.tap('Record the sale');
  await phone.field('Sale price').fill('12000');
  await expectLine(phone, 'Shortfall', '₹800.00');
  await phone.tap('Sell for ₹12,000.00');
  await expectReceipt(phone, '₹12,000.00', '₹800.00');
  await phone.tap('Back');

  await phone.row('Necklace').click();
  await phone.tap('Record the sale');
  await phone.field('Sale price').fill('80,000');
  await phone.field('Costs of the sale').fill('500');
  await phone.field('Buyer').fill('Anil Traders');
  await expectLine(phone, 'Owed to the customer', '₹15,500.00');
  await phone.tap('Sell for ₹80,000.00');
  await expectReceipt(phone, 'Anil Traders', '₹15,500.00');
  await phone.tap('Back');

  await phone.page.getByRole('radio', {name: 'Surplus owed'}).click();
  await phone.row('Necklace').click();
  await phone.tap('Pay it back');
  await phone.tap(/₹15,500.00$/);
  await expectReceipt(phone, '₹15,500.00');
  await phone.tap('Back');
  await expectTexts(phone, 'No surplus is owed');
  await phone.airplaneMode(false);

  const other = await openPhone();
  await other.open('Ledger');
  await expectBalances(other, '₹34,000.00', '₹1,10,000.00');
  await other.open('Reports');
  await expectLine(other, 'Forfeited', '−₹65,000.00');
  await expectLine(other, 'Gain or loss on sales, after that interest', '−₹800.00');
  await other.open('Forfeited stock');
  await other.row('Watch').click();
  await fromMenu(other, 'Activity');
  await expectTexts(other, /FIR 12\/28/, /Case closed/);
  await other.restart();
  await other.find('MAIN-00001');
  await openTab(other, 'History');
  await expectTexts(
    other,
    'Overdue notice given',
    'Items forfeited',
    'Sold for ₹80,000.00',
    '₹15,500.00 paid back to the customer',
  );
  await fromMenu(other, 'Activity');
  await expectTexts(other, /₹80,000.00/, /₹15,500.00/);
});
