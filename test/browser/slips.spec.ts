import {correctItem, movePacket} from '@/features/events/actions';
import {takePayment} from '@/features/loans/actions';
import {expect, test} from '../support/browser';
import {expectLine, fromMenu, giveReason, openTab} from '../support/browser/counter';
import {reachTerms} from '../support/browser/loanForm';

test('a wrong ticket and a wrong payment are voided from the paper just made', async ({shop, openPhone}) => {
  await shop.customer();
  const phone = await openPhone();
  await phone.airplaneMode(true);
  await phone.tap('New loan');
  await reachTerms(phone);
  await phone.field('Principal').fill('1000');
  await phone.tap('Lend ₹1,000.00');
  await expect(phone.text(/^Pawn ticket$/i)).toBeVisible();
  await fromMenu(phone, 'Void this loan');
  await giveReason(phone, 'A zero is missing', 'Void the loan');
  await phone.tap('Next');
  await phone.field('Principal').fill('10000');
  await phone.tap('Lend ₹10,000.00');
  await expect(phone.text(/^Pawn ticket$/i)).toBeVisible();

  await fromMenu(phone, 'Open the loan');
  await phone.tap('Take payment');
  await phone.field('Amount').fill('500');
  await phone.tap('Take ₹500.00');
  await expect(phone.text(/^Payment receipt$/i)).toBeVisible();
  await fromMenu(phone, 'Void this entry');
  await giveReason(phone, 'Wrong loan', 'Void the entry');
  await expect(phone.text('VOID')).toBeVisible();
  await phone.tap('More actions');
  await expect(phone.button('Packet label')).toBeVisible();
  await expect(phone.button('Void this entry')).toBeHidden();
  await phone.tap('Open the loan');
  await phone.tap('Release');
  await expectLine(phone, 'Settlement', '₹10,000.00');
});

test("a corrected item and a moved packet stand in the loan's history, among its events", async ({
  shop,
  world,
  openPhone,
}) => {
  const loanId = await shop.loan();
  const item = await shop.db.selectFrom('records').select('id').where('type', '=', 'item').executeTakeFirstOrThrow();
  await shop.act(movePacket, {loanId, packetNo: 'P7', place: 'Top shelf'});
  await world.passDays(1);
  await shop.act(correctItem, {loanId, itemId: item.id, description: 'Gold rope chain'});
  await shop.act(takePayment, {loanId, amount: 500_00, method: 'cash'});
  await shop.act(movePacket, {loanId, packetNo: 'P7', place: 'Bank locker'});

  const phone = await openPhone();
  await phone.find('MAIN-00001');
  await openTab(phone, 'History');
  await expect(phone.page.getByText(/^(Packet or place changed|Item corrected|Payment of|Lent )/)).toHaveText([
    'Packet or place changed',
    'Payment of ₹500.00',
    'Item corrected',
    'Packet or place changed',
    'Lent ₹10,000.00',
  ]);
  await expect(
    phone.text(/Packet P7 · Bank locker\sWas: Packet P7 · Top shelf\s2 Jan 2027 · Lakshmi Rao/),
  ).toBeVisible();
  await expect(phone.text(/Gold rope chain\sWas: Gold chain/)).toBeVisible();
});
