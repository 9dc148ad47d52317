import {read, utils} from '@e965/xlsx';
import {bigRegister} from '../support/bigRegister';
import {expect, test} from '../support/browser';
import {choose} from '../support/browser/ledger';
import {importFile} from '../support/importing';
import {missingFrom, readPdf} from '../support/pdf';

test('offline, a long book goes out in parts, and a PDF or an export can be called off', async ({
  shop,
  world,
  openPhone,
}) => {
  test.slow();
  const {bytes, open} = bigRegister(2800, world.today());
  await importFile(shop.owner, bytes, world.today());
  await shop.device.sync();
  const phone = await openPhone();
  await phone.airplaneMode(true);
  const saved = async () => (await phone.outputs('saved')).map(({file}) => file?.name).reverse();

  await phone.open('Settings');
  await phone.row('Export everything').click();
  await phone.tap('Export');
  await phone.tap('Stop');
  await expect(phone.text('The export was stopped before it was saved.')).toBeVisible();
  await phone.tap('Back');

  await phone.open('Reports');
  await choose(phone, 'Books');
  await phone.row('Loans outstanding').click();
  // The first drawing never ends, so only Cancel can free the screen.
  await phone.page.route('**/dev/pdf', () => {}, {times: 1});
  await Promise.all([phone.page.waitForRequest('**/dev/pdf'), phone.tap('Save as PDF')]);
  await expect(phone.page.getByRole('progressbar', {name: 'Making the PDF'})).toBeVisible();
  await phone.tap('Cancel');

  await phone.tap('Save as Excel');
  const sheet = read((await phone.lastFile()).bytes).Sheets['Loans outstanding'];
  expect(utils.sheet_to_json(sheet)).toHaveLength(open.count + 1);

  await phone.tap('Save as PDF');
  await expect(phone.text('Saved to Downloads, in 2 parts')).toBeVisible({timeout: 60_000});
  expect(await saved()).toEqual(
    ['.xlsx', '-1.pdf', '-2.pdf'].map(ending => `Loans-outstanding-As-on-1-Jan-2027${ending}`),
  );

  await phone.tap('Print');
  await phone.row('Lines 2,001 to 2,100').click();
  const {text} = await readPdf((await phone.lastFile('printed')).bytes);
  expect(missingFrom(text, ['Part 2 of 2', 'MAIN-02799', 'Total ₹'])).toEqual([]);
  await expect(phone.heading('Print which part?')).toBeVisible();
});
