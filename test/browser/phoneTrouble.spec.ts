import {loanFile} from '@/store';
import {expect, test} from '../support/browser';

test('with the storage full a payment says that nothing was saved, opens no receipt, and then saves once', async ({
  shop,
  openPhone,
}) => {
  const loanId = await shop.loan();
  const phone = await openPhone();
  await phone.find('MAIN-00001');
  await phone.tap('Take payment');
  await phone.field('Amount').fill('500');
  await phone.set({storageFull: true});
  await phone.tap('Take ₹500.00');
  await expect(phone.text(/^Nothing was saved/)).toBeVisible();
  await expect(phone.text(/^Payment receipt$/i)).toBeHidden();
  await expect(phone.field('Amount')).toHaveValue('500');

  await phone.set({storageFull: false});
  await phone.tap('Take ₹500.00');
  await expect(phone.text('MAIN-R00001')).toBeVisible();
  await shop.device.sync();
  expect((await loanFile(shop.db, loanId))!.events).toMatchObject([{fields: {amount: 500_00}}]);
});

test('a loan that a newer release has added to asks for an update in place of its balance', async ({
  shop,
  openPhone,
}) => {
  const loanId = await shop.loan();
  await shop.write(work => {
    const paid = {loanId, amount: 500_00, method: 'cash', date: work.today, paidAt: work.now()} as const;
    work.put('payment', {...paid, provisionalNo: 'MAIN-R00001-XX', ...{rebate: 100_00}});
  });
  const phone = await openPhone();
  await expect(phone.text(/^Update the app\. Until then/)).toBeVisible();
  await expect(phone.text(/^A newer Pledgewell has changed some loans/)).toBeVisible();
  await phone.find('MAIN-00001');
  await expect(phone.text(/^A newer Pledgewell has added to this loan/)).toBeVisible();
  await expect(phone.button('Take payment')).toBeHidden();
  await expect(phone.text(/9,500/)).toBeHidden();
});

test('plain storage holds nothing of a customer who was saved, searched for or half typed', async ({
  shop,
  openPhone,
}) => {
  await shop.customer({name: 'Planted Saved', phone: '9876501234', address: 'Planted Lane', idNumber: 'PLANTED77'});
  const phone = await openPhone();
  await phone.find('Planted', 'Planted Saved');
  await phone.tap('Edit');
  await phone.field('Name').fill('Planted Typed');
  const plain = () => phone.page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(plain).toMatch('drafts.');
  expect(await plain()).not.toMatch(/planted|9876501234|pinHash/i);
});
