import {expect, test} from '../support/browser';
import {missingFrom, readPdf} from '../support/pdf';

test('Save as PDF stores the receipt on the device, with its figures, and says so', async ({shop, openPhone}) => {
  await shop.loan({startDate: '2026-12-02'});
  const phone = await openPhone();
  await phone.airplaneMode(true);
  await phone.find('MAIN-00001');
  await phone.tap(/^Take/);
  await phone.field('Amount').fill('500');
  await phone.tap('Take ₹500.00');

  await expect(phone.text('Provisional number')).toBeVisible();
  await phone.tap('Save as PDF');
  await expect(phone.text('Saved to Downloads')).toBeVisible({timeout: 60_000});
  const file = await phone.lastFile();
  const {text} = await readPdf(file.bytes);
  expect(file.name).toMatch(/^Payment-receipt-MAIN-R00001-\w+\.pdf$/);
  expect(missingFrom(text, ['Sample Bankers', 'Ravi Menon', 'Gold chain', 'Served by Lakshmi Rao'])).toEqual([]);
  expect(missingFrom(text, ['(Cash) ₹500.00', 'Interest paid ₹200.00', 'Balance ₹9,700.00'])).toEqual([]);

  await test.step('the confirmed number appears once the phone is online', async () => {
    await phone.airplaneMode(false);
    await expect(phone.text('MAIN-R00001')).toBeVisible();
    await expect(phone.text(/^Provisional no\. MAIN-R00001-/)).toBeVisible();
  });

  await test.step('it goes to the customer by SMS, WhatsApp or the share sheet', async () => {
    const message = expect.stringContaining('Balance: ₹9,700.00');
    await phone.tap('SMS');
    await phone.tap('WhatsApp');
    await phone.tap('Share');
    expect((await phone.lastFile('shared')).name).toBe('Payment-receipt-MAIN-R00001.pdf');
    expect(await phone.outputs('sms')).toMatchObject([{to: '9000000001', text: message}]);
    expect(await phone.outputs('whatsApp')).toMatchObject([{to: '919000000001', text: message}]);
  });
});

test('odd text is unchanged on screen and on paper, and a reprint on any phone says DUPLICATE', async ({
  shop,
  openPhone,
}) => {
  const [name, address, description] = ['<b>"Ravi"</b> & Sons\' {{x}} 💍', 'கோபால் தெரு', 'सोने की अँगूठी <img src=x>'];
  const customerId = await shop.customer({name, address, idType: 'Passport', idNumber: 'Z98765432'});
  await shop.loan({customerId, items: [{description, appraisedValue: 20_000_00}]});
  const openTicket = async () => {
    const phone = await openPhone();
    await phone.find('MAIN-00001');
    await phone.tap('Receipt');
    return phone;
  };

  const phone = await openTicket();
  const shown = [name, address, description, '•••• 5432'];
  for (const words of shown) {
    await expect(phone.text(words)).toBeVisible();
  }
  await phone.tap('More actions');
  await phone.row('PDF paper size').click();
  await phone.page.getByRole('radio', {name: 'A5'}).click();
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await phone.tap('Save as PDF');
  await phone.lastFile();
  await phone.button('Print').dblclick();
  const first = await readPdf((await phone.lastFile('printed')).bytes);
  expect(first.widthMm).toBe(148);
  expect(missingFrom(first.text, shown)).toEqual([]);
  expect(first.text).not.toMatch(/DUPLICATE|Z9876/);
  await expect(phone.text('DUPLICATE')).toBeVisible();
  expect(await phone.outputs('printed')).toHaveLength(1);

  const second = await openTicket();
  await expect(second.text('DUPLICATE')).toBeVisible();
  await second.tap('Print');
  expect((await readPdf((await second.lastFile('printed')).bytes)).text).toContain('DUPLICATE');
});

test('the copy after a cancelled print is no duplicate', async ({shop, openPhone}) => {
  await shop.loan();
  const phone = await openPhone();
  async function print(dialog) {
    await phone.set(dialog);
    await Promise.all([phone.page.waitForResponse(/pdf/), phone.tap('Print')]);
    await phone.button('Share').click({trial: true});
  }
  async function comeBack() {
    await phone.tap('Done');
    await phone.tap('Receipt');
  }
  await phone.find('MAIN-00001');
  await phone.tap('Receipt');
  await print({printCancelled: true});
  await comeBack();
  await print({printDialogSilent: true});
  await print({printCancelled: false});
  expect((await readPdf((await phone.lastFile('printed')).bytes)).text).not.toContain('DUPLICATE');
  expect(await phone.outputs('printed')).toHaveLength(1);
  await comeBack();
  await expect(phone.text('DUPLICATE')).toBeVisible();
});
