import {read, utils} from '@e965/xlsx';
import {
  day,
  fileName,
  grams,
  money,
  partsOf,
  pdfFile,
  pdfFiles,
  percent,
  rows,
  workbookFile,
  type Block,
  type PaperDocument,
} from '@/documents';
import {printJob, rasterOf} from '@/documents/escpos';
import {toHtml} from '@/documents/html';
import {Cancelled, createProgress} from '@/lib/progress';
import {openPrintShop} from '../../dev/host/printShop';
import {printSlips} from '../../dev/thermalPaper';
import {missingFrom, readPdf, scanPdf, unspaced} from '../support/pdf';

const printShop = openPrintShop();
afterAll(() => printShop.close());

const documentOf = (blocks: Block[], text = 'Book'): PaperDocument => ({
  name: text,
  style: {currency: '₹', grouping: 'indian', language: 'en'},
  sections: [
    {
      letterhead: {name: text, lines: [text]},
      title: text,
      number: text,
      lines: [text],
      stamp: text,
      footer: text,
      code: 'MAIN-00042-K7',
      blocks,
    },
  ],
});
const numberedLines = length => Array.from({length}, (_, at) => [`Line ${at}`, money(100)]);
const drawn = async (document, size) => readPdf((await pdfFile(document, size, printShop)).bytes);
const tableOf = (cells, extra = {}): Block => ({
  kind: 'table',
  columns: cells[0].map((_, at) => ({title: `Heading ${at}`})),
  rows: cells,
  ...extra,
});

describe('a PDF', () => {
  test.each([
    ['a4', 210],
    ['a4Landscape', 297],
    ['a5', 148],
    ['roll80', 80],
    ['roll58', 58],
  ] as const)('on %s is %d mm wide and carries its figures and its code', async (size, widthMm) => {
    const {bytes} = await pdfFile(
      documentOf([rows('Sum', [{label: 'Lent', value: money(1_00_000_50)}])]),
      size,
      printShop,
    );
    expect(await readPdf(bytes)).toMatchObject({widthMm, pages: [expect.stringContaining('Lent ₹1,00,000.50')]});
    expect(await scanPdf(bytes)).toBe('MAIN-00042-K7');
  });

  test('gives back markup, quotes, emoji, currency signs, Hindi and Tamil unchanged', async () => {
    const texts = [
      '<script>alert(1)</script>',
      `"Tom" & 'Jerry' &amp;`,
      'Ring 💍',
      '₹ ₱ ৳',
      'श्रीमती किरण त्रिपाठी',
      'கோபால் சொக்கலிங்கம்',
    ];
    const {text} = await drawn(
      documentOf([
        rows(
          'Odd',
          texts.map(value => ({label: 'Name', value})),
        ),
      ]),
      'a4',
    );
    expect(missingFrom(text, texts)).toEqual([]);
  });

  test('takes no markup from any text or picture', async () => {
    const odd = '"></title></style><script src=x>';
    const row = {label: odd, value: odd};
    const blocks: Block[] = [
      {kind: 'headline', ...row, note: odd},
      {kind: 'figures', title: odd, figures: [{...row, note: odd}]},
      rows(odd, [row]),
      {
        kind: 'goods',
        title: odd,
        total: row,
        entries: [{name: odd, detail: odd, value: odd, photo: {mimeType: odd, base64: odd}}],
      },
      {
        kind: 'table',
        title: odd,
        columns: [{title: odd}, {title: odd}, {title: odd}],
        rows: [[odd, odd, money(1)]],
        totals: [odd],
      },
      {kind: 'text', title: odd, text: odd},
      {kind: 'signatures', labels: [odd]},
    ];
    const document = documentOf(blocks, odd);
    document.style.currency = '<script';
    expect((await toHtml(document, 'a4')).html + (await toHtml(document, 'roll58')).html).not.toContain('<script');
  });

  test('holds a batch’s logo once', async () => {
    const document = documentOf([]);
    const letterhead = {name: 'Shop', lines: [], logo: {mimeType: 'image/jpeg', base64: 'TheLogo='}};
    document.sections = Array(200).fill({...document.sections[0], letterhead});
    expect((await toHtml(document, 'a4')).html.match(/TheLogo=/g)).toHaveLength(1);
  });

  test('repeats a long table’s headings on each page, and its totals only on the last', async () => {
    const {pages, text} = await drawn(documentOf([tableOf(numberedLines(150), {totals: ['Sum', money(15000)]})]), 'a4');
    expect(pages.length).toBeGreaterThan(2);
    pages.forEach(page => expect(missingFrom(page, ['Heading 0 Heading 1'])).toEqual([]));
    expect(unspaced(text).match(/Line\d+₹1\.00/g)).toHaveLength(150);
    expect(unspaced(text).match(/Sum₹150\.00/g)).toHaveLength(1);
  });

  test('of more than 2,000 lines comes in numbered parts, with each line once and the totals last', async () => {
    const document = documentOf([tableOf(numberedLines(2050), {totals: ['Sum', money(205000)]})]);
    const files = await pdfFiles(document, 'a4', printShop);
    expect(files.map(file => file.name)).toEqual(['Book-1.pdf', 'Book-2.pdf']);
    const [first, second] = [
      unspaced((await readPdf(files[0].bytes)).text),
      unspaced((await readPdf(files[1].bytes)).text),
    ];
    expect((first + second).match(/Line\d+(?=₹)/g)).toEqual(numberedLines(2050).map(([text]) => unspaced(text)));
    expect([first, second].map(text => text.match(/Part\dof2|Sum₹2,050\.00/g))).toEqual([
      ['Part1of2'],
      ['Part2of2', 'Sum₹2,050.00'],
    ]);
  }, 120_000);

  test('is cut between two tables where the first fills a part', () => {
    const full = tableOf(numberedLines(2000), {totals: ['Sum']});
    const note: Block = {kind: 'text', text: 'The end'};
    expect(partsOf(documentOf([full, tableOf([[]], {rows: []}), note]))).toBeNull();
    const parts = partsOf(documentOf([full, tableOf([['More']]), note]));
    expect(parts.map(({lines, document}) => [lines, document.sections[0].blocks])).toEqual([
      ['Lines 1 to 2,000', [full]],
      ['Lines 2,001 to 2,001', [tableOf([['More']]), note]],
    ]);
  });
});

describe('a spreadsheet', () => {
  const opened = async (blocks: Block[]) => read((await workbookFile(documentOf(blocks))).bytes);

  test('holds real numbers and dates', async () => {
    const {Book: sheet} = (
      await opened([tableOf([[money(123456789), grams(12.345), percent(1.5), day('2027-02-02'), 7]])])
    ).Sheets;
    expect(utils.sheet_to_json(sheet, {header: 1})[1].slice(0, 3)).toEqual([1234567.89, 12.345, 1.5]);
    expect(sheet.D2).toMatchObject({t: 'n', v: 46420, w: '2 Feb 2027'});
  });

  test('never turns text into a formula or a number', async () => {
    const texts = [
      '=1+1',
      '+91 90000 00001',
      '@SUM(A1)',
      '-2',
      '007',
      '<f>A1</f>',
      'किरण 💍',
      ' R&D "x" ',
      'two\nlines',
      '_x0041_',
    ];
    const {Book: sheet} = (await opened([tableOf(texts.map(text => [text]))])).Sheets;
    const cells = texts.map((_, at) => sheet[`A${at + 2}`]);
    expect(cells.map(({t, v, f}) => [t, v, f])).toEqual(texts.map(text => ['s', text, undefined]));
  });

  test('of many lines is written between turns of the event loop, and can be given up', async () => {
    const document = documentOf([tableOf(numberedLines(60_000))]);
    const heard = [];
    const {Book: sheet} = read(
      (await workbookFile(document, done => setImmediate(() => heard.push(done)))).bytes,
    ).Sheets;
    expect(heard.length).toBeGreaterThan(0);
    expect(heard).toEqual([...heard].sort((a, b) => a - b));
    expect(utils.sheet_to_json(sheet, {header: 1}).slice(1)).toEqual(numberedLines(60_000).map(([text]) => [text, 1]));
    await expect(
      workbookFile(
        document,
        createProgress().whileWanted(() => false),
      ),
    ).rejects.toBeInstanceOf(Cancelled);
  });

  test('gets valid sheet names from any titles', async () => {
    const titles = ['Gold/Silver?', 'gold silver', 'x'.repeat(40), "'"];
    const {SheetNames} = await opened(titles.map(title => tableOf([[1]], {title})));
    expect(SheetNames).toEqual(['Gold Silver', 'gold silver 2', 'x'.repeat(31), '2', 'Summary']);
  });
});

test('a printer draws the very dots that it was given, and cuts after each slip', () => {
  const [width, height] = [384, 131];
  const rgba = new Uint8ClampedArray(width * height * 4).map((_, at) =>
    at % 4 === 3 || Math.floor(at / 4) % 7 < 3 ? 255 : 0,
  );
  const strip = rasterOf({width, height, rgba});
  const slips = printSlips(printJob([[strip, strip], [strip]]));
  expect(slips).toHaveLength(2);
  expect(Buffer.from(slips[0].rgba.subarray(rgba.length, 2 * rgba.length)).equals(Buffer.from(rgba))).toBe(true);
});

test('a file’s name cannot leave its folder', () => {
  expect(fileName(documentOf([], '../Statement: किरण/"A"\n'), 'pdf')).toBe('Statement-किरण-A.pdf');
});
