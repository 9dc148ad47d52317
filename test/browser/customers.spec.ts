import {randomUUID} from 'node:crypto';
import {releaseLoan} from '@/features/loans/actions';
import {recordsOfType} from '@/store';
import {expect, OWNER, test, type Phone} from '../support/browser';

async function startCustomer(phone: Phone, name: string, number: string) {
  await phone.tap('Add customer');
  await phone.field('Name').fill(name);
  await phone.field('Phone').fill(number);
}

test('an empty business says so, lists the customer who is added, and can edit and delete him', async ({openPhone}) => {
  const phone = await openPhone();
  await phone.open('Customers');
  await expect(phone.text('No customers yet')).toBeVisible();
  await phone.tap('Add customer');
  await phone.tap('Save customer');
  await expect(phone.page.getByText('Fill this in.')).toHaveCount(2);
  await phone.field('Name').fill('Ravi Menon');
  await phone.tap('Back');

  await phone.tap('Add customer');
  await expect(phone.field('Name')).toHaveValue('Ravi Menon');
  await phone.field('Phone').fill('9000000001');
  await phone.button('Save customer').dblclick();
  await expect(phone.button(/^Ravi Menon 9000000001/)).toHaveCount(1);
  await phone.tap('Add customer');
  await phone.field('Address').click();
  await expect(phone.field('Name')).toHaveValue('');
  await phone.tap('Back');

  await phone.row('Ravi Menon').click();
  for (const [before, after] of [
    ['', '4 Temple Road'],
    ['4 Temple Road', '9 Mill Lane'],
  ]) {
    await phone.tap('Edit');
    await expect(phone.field('Address')).toHaveValue(before);
    await phone.field('Address').fill(after);
    await phone.tap('Save customer');
    await expect(phone.heading('Customer')).toBeVisible();
    await expect(phone.text(after)).toBeVisible();
  }
  await phone.tap('Call');
  expect(await phone.outputs('call')).toMatchObject([{to: '+919000000001'}]);
  await phone.tap('Delete customer');
  await expect(phone.heading('Delete Ravi Menon?')).toBeInViewport();
  await phone.page.mouse.click(195, 200);
  await phone.tap('Delete customer');
  await phone.tap('Delete');
  await expect(phone.text('No customers yet')).toBeVisible();
});

test('a second customer with the same phone is a duplicate, unless added as family', async ({shop, openPhone}) => {
  await shop.customer();
  await shop.write(work => work.put('customer', {name: 'Old Register Name', importBatchId: randomUUID()}));
  const phone = await openPhone();
  await phone.open('Customers');
  await expect(phone.row('Old Register Name')).toContainText('Needs completing');
  await startCustomer(phone, 'Sita Menon', '90000 00001');
  await phone.tap('Save customer');
  await expect(phone.page.getByRole('alert')).toHaveText('This phone number already belongs to Ravi Menon.');

  await phone.tap('Open Ravi Menon');
  await expect(phone.heading('Ravi Menon')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Add as family member');
  await phone.tap('Save customer');
  await expect(phone.row('Sita Menon')).toContainText('90000 00001');
});

test('odd text and ID photos saved offline reach a second phone, where seeing the ID needs approval', async ({
  shop,
  openPhone,
}) => {
  const name = `<b>O'Neil</b> "मीना" முருகன் 💍 {{name}}`;
  const clerk = await shop.hire({permissions: {idPhotos: false}});
  const phone = await openPhone();
  await phone.airplaneMode(true);
  await phone.open('Customers');
  await startCustomer(phone, name, '9000000002');
  await phone.field('ID type').selectOption('Passport');
  await phone.field('ID number').fill('ZX 1234 5678');

  await phone.set({cameraAllowed: false});
  await phone.tap('ID photos: Camera');
  await phone.tap('Open settings');
  expect(await phone.outputs('settings')).toHaveLength(1);
  await phone.set({cameraAllowed: true});
  for (const count of [1, 2, 3]) {
    await phone.tap('ID photos: Camera');
    await expect(phone.button(/^View photo/)).toHaveCount(count);
  }
  await expect(phone.button('ID photos: Camera')).toBeHidden();
  await phone.tap('Save customer');
  await expect(phone.row(name)).toBeVisible();
  await phone.airplaneMode(false);

  const counter = await openPhone({as: clerk, pairedTo: shop.branchId});
  await counter.find('zx1234', name);
  await expect(counter.heading(name)).toBeVisible();
  await expect(counter.text('•••• 5678')).toBeVisible();
  await expect(counter.button(/^View photo/)).toHaveCount(0);
  await counter.tap('Show ID');
  await counter.field('PIN').fill(OWNER.pin);
  await expect(counter.text('ZX 1234 5678')).toBeVisible();
  await expect(counter.button(/^View photo/)).toHaveCount(3);
  await counter.tap(/^View photo/);
  await expect(counter.page.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 1600);

  await expect(async () => {
    await shop.device.sync();
    const reveals = (await recordsOfType(shop.db, 'incident')).filter(({fields}) => fields.kind === 'idRevealed');
    expect(reveals).toMatchObject([{staffId: clerk.staffId, approvedBy: shop.owner.staffId}]);
  }).toPass();
});

test('namesakes are told apart, a note warns staff, and redeeming is on record', async ({shop, openPhone}) => {
  await shop.settings({extras: ['customerDetails']});
  await shop.act(releaseLoan, {loanId: await shop.loan(), method: 'cash'});
  await shop.customer({phone: '9000000002', relativeName: 'Gopal', place: 'Hosur'});
  const phone = await openPhone();
  await phone.open('Customers');
  await expect(phone.row('Hosur')).toContainText('Gopal');
  await phone.row('9000000001').click();
  await expect(phone.text('Redeemed 1 of 1')).toBeVisible();

  await phone.tap('Edit');
  await phone.field('Parent or spouse').fill('Krishnan');
  await phone.field('Village or area').fill('Salem');
  await phone.field('Warning for staff').fill('Ask for ID');
  const choosing = phone.page.waitForEvent('filechooser');
  await phone.tap(/Gallery/);
  await (await choosing).setFiles({name: 'face.png', mimeType: 'image/png', buffer: await phone.page.screenshot()});
  await expect(phone.button(/^Remove/)).toBeVisible();
  await phone.tap('Save customer');
  await phone.row('MAIN-00001').click();
  await expect(phone.text('Note about this customer').locator('..')).toContainText('Ask for ID');
  await phone.tap('Back');
  await phone.tap('Back');
  await expect(phone.row('Salem')).toContainText('Krishnan');
  await expect(phone.row('Salem').locator('img')).toBeAttached();
});
