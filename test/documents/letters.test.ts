import {randomUUID} from 'node:crypto';
import {read, utils} from '@e965/xlsx';
import {forfeitBar} from '@core/loans';
import {customerMessage, workbookFile} from '@/documents';
import {standardWording, unknownBlanks, WORDING_KINDS} from '@/documents/wording';
import {recordNotices, saveWording} from '@/features/paper/actions';
import {noticesDocument} from '@/features/paper/documents/notices';
import {statementDocument} from '@/features/paper/documents/statement';
import {accountOf, addresseesOf} from '@/features/paper/queries';
import {loanFile, loanSummary, recordsOfAction, shopSettings} from '@/store';
import {expectAll, openPaperShop} from './shop';

const today = '2027-06-15';
const late = {startDate: '2027-01-16'};
let shop: Awaited<ReturnType<typeof openPaperShop>>;
beforeAll(async () => {
  shop = await openPaperShop();
});
afterAll(() => shop.close());

test('a statement adds up in the PDF and the spreadsheet, and leaves out what was voided', async () => {
  const {loanId, customerId} = await shop.lend();
  await shop.lend({terms: {...late, customerId}});
  await shop.deal(['payment', {loanId, amount: 500_00}]);
  const [slip] = await recordsOfAction(shop.db, await shop.deal(['payment', {loanId, amount: 777_00}]));
  await shop.deal(['void', {loanId, targetId: slip.id, reason: 'Wrong loan'}]);

  const statement = statementDocument(
    await shop.stationery(),
    await accountOf(shop.db, customerId, [shop.shift.branchId]),
    today,
  );
  const {text} = await shop.pdfOf(statement);
  expectAll(
    text,
    'Owed today ₹20,700.00',
    'Lent ₹20,000.00',
    'Interest paid ₹200.00',
    'Principal paid ₹300.00',
    'Overdue',
  );
  expect(text).not.toContain('777.00');
  const summary = utils.sheet_to_json(read((await workbookFile(statement)).bytes).Sheets.Summary, {header: 1});
  expect(Object.fromEntries(summary)).toMatchObject({
    'Owed today': 20700,
    'Principal owed': 19700,
    'Interest owed': 1000,
  });
});

describe('notices', () => {
  const run = {kind: 'auction', today, lastDay: '2027-06-29'} as const;

  test('each customer gets a page in their own language', async () => {
    const loans = [
      await shop.lend({terms: late}),
      await shop.lend({terms: late, customer: {name: 'किरण', language: 'hi'}}),
    ];
    const addressees = await addresseesOf(
      shop.db,
      loans.map(loan => loan.loanId),
      {kind: 'auction', dueBefore: today},
    );
    const {pages} = await shop.pdfOf(noticesDocument(await shop.order(), run, addressees));
    expect(pages).toHaveLength(2);
    expectAll(pages[0], 'Auction notice', 'Today you owe ₹11,000.00', '29 Jun 2027');
    expectAll(pages[1], 'नीलामी का नोटिस', 'किरण', '₹11,000.00', 'आखिरी दिन 29 जून 2027');
  });

  test('are recorded once, and bar a forfeit until their last day has passed', async () => {
    const {loanId} = await shop.lend({terms: late});
    const actionId = randomUUID();
    await Promise.all([1, 2].map(() => recordNotices(shop.shift, actionId, {...run, loanIds: [loanId]})));
    expect((await loanFile(shop.db, loanId)).events).toMatchObject([
      {type: 'notice', fields: {kind: 'auction', date: today}},
    ]);

    const [{state}, settings] = [await loanSummary(shop.db, loanId), await shopSettings(shop.db)];
    expect(forfeitBar(state, '2027-06-29', settings)).toEqual({reason: 'noticeRunning', allowedFrom: '2027-06-30'});
    expect(forfeitBar(state, '2027-06-30', settings)).toBeNull();
  });

  test('are refused for a loan that is not overdue, a held loan, or a day that has passed', async () => {
    const [running, held] = [await shop.lend(), await shop.lend({terms: late})];
    await shop.act(work =>
      work.put('hold', {loanId: held.loanId, date: today, madeAt: work.now(), authority: 'police', reference: '12/27'}),
    );
    const refusal = batch => recordNotices(shop.shift, randomUUID(), {...run, ...batch}).catch(error => error.key);
    expect(await refusal({loanIds: [running.loanId]})).toBe('paper.notices.notOverdue');
    expect(await refusal({loanIds: [held.loanId]})).toBe('paper.notices.held');
    expect(await refusal({loanIds: [held.loanId], lastDay: today})).toBe('paper.notices.tooSoon');
  });
});

describe('wording', () => {
  test.each(WORDING_KINDS)('the standard %s text has only blanks that get filled', kind => {
    expect(unknownBlanks(kind, standardWording(kind, 'en') + standardWording(kind, 'hi'))).toEqual([]);
  });

  test('the owner’s text replaces one language, and a name that looks like a blank stays a name', async () => {
    const loan = await loanSummary(shop.db, (await shop.lend({customer: {name: '{total} $&'}})).loanId);
    await saveWording(shop.shift, randomUUID(), {
      kind: 'upcoming',
      language: 'en',
      text: '{Name}: {total} by { due date }',
    });
    const about = {settings: await shopSettings(shop.db), loan, today};
    expect(customerMessage('upcoming', {...about, language: 'en'})).toBe('{total} $&: ₹10,613.33 by 16 Aug 2027');
    expect(customerMessage('upcoming', {...about, language: 'hi'})).toContain('₹613.33 ब्याज');
  });

  test('a misspelt blank is refused at its field', async () => {
    const saving = saveWording(shop.shift, randomUUID(), {kind: 'overdue', language: 'en', text: 'Pay {totl}'});
    await expect(saving).rejects.toMatchObject({field: 'text', text: expect.stringContaining('{totl}')});
  });
});
