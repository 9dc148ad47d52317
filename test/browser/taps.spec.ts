import {expect, test, type Phone} from '../support/browser';
import {line} from '../support/browser/loanForm';

/** Counts what lands on the page, so a field that must be touched before typing counts too. */
async function tapsFromHome(phone: Phone, job: () => Promise<unknown>) {
  await expect(phone.button('Quote')).toBeVisible();
  const tally = await phone.page.evaluateHandle(() => {
    const counted = {taps: 0};
    window.addEventListener('pointerdown', () => (counted.taps += 1), {capture: true});
    return counted;
  });
  await job();
  const {taps} = await tally.jsonValue();
  while (await phone.button('Back').isVisible()) {
    await phone.tap('Back');
  }
  return taps;
}

async function write(phone: Phone, label: string, text: string) {
  const field = phone.page.getByRole('textbox').or(phone.page.getByRole('searchbox')).and(phone.field(label));
  if (!(await field.evaluate(input => input === document.activeElement))) {
    await field.click();
  }
  // In a browser, a focused amount is selected one tick later, and a digit typed before that would be typed over.
  await phone.page.evaluate(() => new Promise(done => setTimeout(done)));
  await phone.page.keyboard.type(text);
}

test('a quote takes one tap', async ({openPhone}) => {
  const phone = await openPhone();
  const taps = await tapsFromHome(phone, async () => {
    await phone.tap('Quote');
    await write(phone, 'Principal', '10000');
    await expect(line(phone, 'To redeem then')).toContainText('₹10,600.00');
  });
  expect(taps).toBe(1);
});

for (const typed of ['MAIN-00001', 'ravi']) {
  test(`interest, a renewal and a release each take four taps, searching for ${typed}`, async ({
    shop,
    world,
    openPhone,
  }) => {
    // It is the last to fall due of his five.
    await shop.loan();
    for (const principal of [1_000_00, 2_000_00, 3_000_00, 4_000_00]) {
      await shop.loan({principal, termMonths: 2});
    }
    await world.passDays(30);
    const phone = await openPhone({as: await shop.hire()});
    for (const [action, confirm, receipt] of [
      ['Take payment', 'Take ₹200.00', /^Payment receipt$/i],
      ['Renew', 'Renew to 1 Jul 2027', /^Renewal receipt$/i],
      ['Release', 'Take ₹10,000.00 and release', /^Release receipt$/i],
    ] as const) {
      const taps = await tapsFromHome(phone, async () => {
        await phone.tap(/^Search/);
        await write(phone, 'Search', typed);
        await phone.row('MAIN-00001').click();
        await phone.tap(action);
        await phone.tap(confirm);
        await expect(phone.text(receipt)).toBeVisible();
      });
      expect(taps, action).toBe(4);
    }
  });
}

test('without the Enter key, a pledge takes at most six taps, or ten for a new customer', async ({shop, openPhone}) => {
  await shop.customer();
  const phone = await openPhone({as: await shop.hire()});
  const pledge = (pickCustomer: () => Promise<unknown>) =>
    tapsFromHome(phone, async () => {
      await phone.tap('New loan');
      await pickCustomer();
      await write(phone, 'Description', 'Bangle');
      await write(phone, 'Weight', '12.5');
      await write(phone, 'Appraised value', '80000');
      await phone.tap('Next');
      await write(phone, 'Principal', '25000');
      await phone.tap('Lend ₹25,000.00');
      await expect(phone.text(/^Pawn ticket$/i)).toBeVisible();
    });

  const known = await pledge(async () => {
    await write(phone, 'Name, phone or ID number', 'ravi');
    await phone.row('Ravi Menon').click();
  });
  const newcomer = await pledge(async () => {
    await phone.tap('Add customer');
    await write(phone, 'Name', 'Meena Iyer');
    await write(phone, 'Phone', '9000000002');
    await phone.tap('Save and lend');
  });
  expect(known).toBeLessThanOrEqual(6);
  expect(newcomer).toBeLessThanOrEqual(10);
});
