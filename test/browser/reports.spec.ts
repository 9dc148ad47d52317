import {takePayment} from '@/features/loans/actions';
import {missingFrom, readPdf} from '../support/pdf';
import {expect, test} from '../support/browser';

test('the summary follows the range, and is saved as a PDF', async ({shop, world, openPhone}) => {
  const loanId = await shop.loan({termMonths: 1});
  await world.passDays(30);
  await shop.act(takePayment, {loanId, amount: 500_00, method: 'cash'});
  await shop.loan();
  await world.passDays(10);
  const phone = await openPhone({viewport: {width: 390, height: 1700}});
  await phone.open('Reports');
  await phone.text('Last month').click();
  await expect(phone.text('₹200.00')).toBeVisible();
  await phone.tap('PDF');
  expect(missingFrom((await readPdf((await phone.lastFile()).bytes)).text, ['₹200.00'])).toEqual([]);
});
