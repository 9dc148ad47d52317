import {spawnSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {utils, write} from '@e965/xlsx';
import {strToU8, zipSync} from 'fflate';
import {COLUMNS, FILE_LIMITS, guessLayout, openRegister, readRegister} from '@core/register';
import {refusalText} from '@/features/moving/wording';
import {en} from '@/i18n/en';
import {hi} from '@/i18n/hi';
import expected from '../cases/register.json';
import {csv, problemsOf, read, shop} from '../support/registers';

const clean = readFileSync('test/cases/register-clean.csv', 'utf8').replace(/\r/g, '');
const [heading] = clean.split('\n');

function workbook(sheets, {date1904 = false, bookType = 'xlsx'} = {}) {
  const book = {...utils.book_new(), Workbook: {WBProps: {date1904}}};
  Object.entries(sheets).forEach(([name, rows]) => utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name));
  return new Uint8Array(write(book, {type: 'array', bookType, compression: true}));
}
const formatted = (v, z) => ({t: 'n', v, z});

describe('text files', () => {
  test.each(['clean', 'semicolon', 'untidy'])('import:check prints the four loans of the %s register', name => {
    const {stdout} = spawnSync(process.execPath, [
      '--import',
      'tsx',
      'dev/importCheck.ts',
      `test/cases/register-${name}.csv`,
    ]);
    expect(JSON.parse(String(stdout))).toEqual(expected);
  });

  test.each([
    ['a byte-order mark', `\ufeff${clean}`],
    ['mixed line ends', clean.replace('\n', '\r\n').replace(',2\n', ',2\r')],
    ['a separator line', `sep=,\n${clean}`],
    ['title rows', `Sample Bankers; Main Road; Pune\nDate:,1 Dec 2026\n\n${clean}`],
    ['a space after each comma', clean.replace(/,(?! )/g, ', ')],
    ['no-break spaces', clean.replace(/ /g, '\u00a0')],
    [
      'a row of units',
      clean.replace(heading, 'Loan No,Date,Customer,Phone,Item,Weight,Amount,Rate\n,,,,,(g),Rs.,% p.m.'),
    ],
    ['totals and headings on each page', clean.replace('A-103', `Checked,,Page total,,,,175000,\n${heading}\nA-103`)],
    ['Hindi headings', clean.replace(heading, 'गिरवी नं.,दिनांक,ग्राहक का नाम,मोबाइल नंबर,सामान,वज़न,रकम,ब्याज %')],
    ['a remark on a row of its own', clean.replace(heading, `${heading},Remarks\n,,,,,,,,checked`)],
    ['phones written as decimals', clean.replace(/(9\d{9})/g, '$1.0')],
  ])('%s change nothing', async (_, text) => {
    const contents = ({loans, customers, problems}) => ({
      loans: loans.map(loan => ({...loan, rows: []})),
      customers,
      problems,
    });
    expect(contents(await read(csv(text)))).toEqual(contents(await read(csv(clean))));
  });

  test('an unquoted comma holds its row back', async () => {
    const register = await read(csv('Date,Name,Amount,Rate', '2026-01-25,Asha Rao,5,000,2'));
    expect(problemsOf(register)).toEqual([[2, '', 'extraCells']]);
  });
});

describe('workbooks', () => {
  const headings = ['Ticket #', 'Date', 'Name', 'Mobile', 'Amount', 'Rate'];

  test.each([
    [false, 46027],
    [true, 44565],
  ])('dates, percent cells, numeric phones and formulas (1904 dates: %s)', async (date1904, serial) => {
    const rows = [
      ['Sample Bankers'],
      [],
      headings,
      [
        101,
        formatted(serial + 0.75, 'm/d/yy h:mm'),
        'Asha Rao',
        919000000001,
        7250.499999999999,
        formatted(0.0175, '0.00%'),
      ],
      [102, formatted(serial, 'dd-mmm-yy'), 'Asha Rao', 9000000001, 100, formatted(2, '0"%"'), 'a note'],
      [103, formatted(serial, 'dd-mmm-yy'), 'Asha Rao', '', {t: 'e', v: 0x17}, 2],
    ];
    const register = await read(workbook({Register: rows}, {date1904}));
    expect(register.loans).toMatchObject([
      {oldNo: '101', startDate: '2026-01-05', principal: 725050, ratePct: 1.75},
      {oldNo: '102', startDate: '2026-01-05', principal: 10000, ratePct: 2},
    ]);
    expect(register.customers).toMatchObject([{phone: '919000000001'}]);
    expect(problemsOf(register)).toEqual([[6, 'Amount', 'formulaError']]);
  });

  test('asks about dates that the spreadsheet turned round', async () => {
    const rows = [headings, [1, formatted(46143, 'm/d/yy'), 'Asha', '', 100, 2], [2, '17/02/2026', 'Asha', '', 100, 2]];
    const file = workbook({Register: rows});
    expect((await read(file)).questions).toMatchObject([{code: 'swappedDates', value: '2026-05-01'}]);
    expect((await read(file, {swappedDates: 'swapBack'})).loans.map(loan => loan.startDate)).toEqual([
      '2026-01-05',
      '2026-02-17',
    ]);
  });

  test('offers every sheet that holds something', () => {
    const {sheets} = openRegister(workbook({Blank: [], Loans: [headings], People: [['Name']]}));
    expect(sheets.map(sheet => sheet.name)).toEqual(['Loans', 'People']);
  });
});

describe('columns', () => {
  test.each([en, hi])('our own headings are recognised (%#)', ({moving}) => {
    const {columns} = guessLayout({name: '', cutShort: false, rows: [COLUMNS.map(column => moving.columns[column])]});
    expect(columns).toEqual(Object.fromEntries(COLUMNS.map((column, place) => [column, place])));
  });

  test('a gold rate and an interest amount are not the interest rate', async () => {
    const register = await read(
      csv('S.No,Date,Name,Amount,Rate,Interest (Rs),Int %', '1,2026-01-25,Asha,500,6200,10,2'),
    );
    expect(register).toMatchObject({loans: [{ratePct: 2}], unusedHeadings: ['S.No', 'Rate', 'Interest (Rs)']});
  });

  test('the owner can say what unknown headings mean', async () => {
    const [sheet] = openRegister(csv('Who;When;Sum lent;Vaddi', 'Asha;2026-01-25;500;2')).sheets;
    const layout = {...guessLayout(sheet), columns: {name: 0, startDate: 1, principal: 2, rate: 3}};
    expect((await readRegister(sheet, layout, {shop})).register.loans).toMatchObject([{principal: 50000, ratePct: 2}]);
  });
});

describe('refusals', () => {
  const megabytes = count => new Uint8Array(count * 1024 * 1024 + 1);
  const names = count => csv(`Name\n${'Asha\n'.repeat(count)}`);

  test.each([
    ['is a PDF', () => csv('%PDF-1.7')],
    ['is a picture', () => Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)],
    ['written document', () => zipSync({'word/document.xml': strToU8('<w/>')})],
    ['(.xls)', () => workbook({A: [['Name']]}, {bookType: 'xls'})],
    ['.ods', () => workbook({A: [['Name']]}, {bookType: 'ods'})],
    ['damaged', () => workbook({A: [['Name']]}).slice(0, 900)],
    ['UTF-8 encoding', () => Buffer.from(`\ufeff${clean}`, 'utf16le')],
    ['Save As', () => Buffer.from('Name\nJosé Lobo', 'latin1')],
    ['is empty', () => csv('')],
    ['no entries', () => csv(heading)],
    ['No column headings', () => csv(clean.replace(heading, ''))],
    ['“Loan amount”', () => csv(clean.replace('Amount', 'Other'))],
    ['Row 3 has a quotation mark', () => csv(clean.replace('Meena"', 'Meena'))],
    ['larger than 20 MB', () => megabytes(20)],
    ['more than 100 MB', () => zipSync({'xl/workbook.xml': megabytes(100)}, {level: 1})],
    ['more than 50000 rows', () => names(FILE_LIMITS.rows + 1)],
    ['delete the empty rows', () => csv(`Name\nAsha${'\n'.repeat(60_000)}Ravi`)],
    ['more than 200 columns', () => csv(`Name${',x'.repeat(200)}`, 'Asha')],
  ])('says "%s"', async (words, file) => {
    expect(refusalText((await read(file())).refusal)).toContain(words);
  });

  test('a sheet at the limit is read, with progress', async () => {
    const [sheet] = openRegister(names(FILE_LIMITS.rows)).sheets;
    const progress = [];
    const {register} = await readRegister(sheet, guessLayout(sheet), {shop, onProgress: done => progress.push(done)});
    expect(register.rowCounts.read).toBe(FILE_LIMITS.rows);
    expect(progress).toEqual([...progress].sort((one, other) => one - other));
    expect(progress.at(-1)).toBe(1);
  });
});
