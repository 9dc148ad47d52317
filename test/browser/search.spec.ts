import {expect, test} from '../support/browser';

test('search finds a customer or a ticket, keeps its place in a long list, and remembers what was opened', async ({
  shop,
  openPhone,
}) => {
  await shop.loan();
  await shop.write(work => {
    for (let count = 100; count < 180; count++) {
      work.put('customer', {name: `Neighbour ${count}`, phone: `9100000${count}`});
    }
  });
  const phone = await openPhone();
  await phone.airplaneMode(true);
  const box = phone.page.getByRole('searchbox');
  await phone.tap(/^Search/);
  for (const typed of ['menon RAVI', '+91 90000 00001']) {
    await box.fill('nobody');
    await expect(phone.text('Nothing matches')).toBeVisible();
    await box.fill(typed);
    await expect(phone.row('Ravi Menon')).toBeVisible();
    await expect(phone.row('MAIN-00001')).toContainText('Gold chain');
  }

  await box.fill('neighbour');
  await phone.row('Neighbour 100').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 3000);
    await expect(phone.row('Neighbour 179')).toBeInViewport({timeout: 300});
  }).toPass();
  await phone.row('Neighbour 175').click();
  await expect(phone.heading('Neighbour 175')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.row('Neighbour 175')).toBeInViewport();

  // As a keyboard scanner types it.
  await box.fill('');
  await phone.page.keyboard.type('main-00001\n');
  await expect(phone.heading('MAIN-00001')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.button(/^(MAIN|Neighbour)/)).toHaveText([/MAIN-00001/, /Neighbour 175/]);
  await phone.tap('Clear');
  await expect(phone.text('Find a customer or a loan')).toBeVisible();
});
