// The single-thread entry needs neither Blob nor Worker, which Hermes lacks.
import writeXlsxFile, {type CellObject} from 'write-excel-file/universal-single-thread';
import {present} from '@/lib/present';
import {SHEET_INK} from '@/theme/paper';
import {type Block, type Cell, type PaperDocument, type Row, type Table} from './model';

export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export interface Worksheet extends Pick<Table, 'columns' | 'rows' | 'totals'> {
  name: string;
}

type Line = (CellObject | null)[];

interface Tab {
  name: string;
  lines: Line[];
  headed: boolean;
}

const LONGEST_SHEET_NAME = 31;
const WIDTH = {least: 13, most: 48, rowsSampled: 200};

function sheetCell(cell: Cell): CellObject | null {
  if (cell === null || cell === '') {
    return null;
  }
  if (typeof cell === 'string') {
    // The text format keeps "=1+1" or "007" as typed even after someone edits the cell.
    return {type: String, value: cell, format: '@'};
  }
  if (typeof cell === 'number') {
    return {type: Number, value: cell};
  }
  switch (cell.kind) {
    case 'money':
      return {type: Number, value: cell.value / 100, format: '#,##0.00'};
    case 'grams':
      return {type: Number, value: cell.value, format: '0.000'};
    case 'percent':
      return {type: Number, value: cell.value, format: '0.00##"%"'};
    case 'day':
      return {type: Date, value: new Date(`${cell.value}T00:00:00Z`), format: 'd mmm yyyy'};
  }
}

const plain = (cells: Cell[]): Line => cells.map(sheetCell);
const bold = (cells: Cell[]): Line => plain(cells).map(cell => cell && {...cell, fontWeight: 'bold'});
const labelled = ({label, value, strong}: Row) => (strong ? bold : plain)([label, value]);

function tableTab({name, columns, rows, totals}: Worksheet): Tab {
  const headings = bold(columns.map(({title}) => title)).map(
    cell => cell && {...cell, backgroundColor: SHEET_INK.tint},
  );
  return {name, headed: true, lines: [headings, ...rows.map(plain), ...(totals ? [bold(totals)] : [])]};
}

function columnWidths(lines: Line[]) {
  const widths: number[] = [];
  for (const line of lines.slice(0, WIDTH.rowsSampled)) {
    line.forEach((cell, at) => {
      const letters =
        cell?.value instanceof Date ? 0 : String(cell?.value ?? '').length + (cell?.type === Number ? 9 : 2);
      widths[at] = Math.min(WIDTH.most, Math.max(widths[at] ?? WIDTH.least, letters));
    });
  }
  return widths.map(width => ({width}));
}

/** Excel refuses a whole file over one sheet name that is long, repeated or holds a reserved sign. */
function sheetName(wanted: string, taken: Set<string>) {
  const clean = wanted.replace(/[[\]/\\:*?']/g, ' ').trim();
  let name = clean.slice(0, LONGEST_SHEET_NAME);
  for (let copy = 2; name === '' || taken.has(name.toLowerCase()); copy++) {
    name = `${clean.slice(0, LONGEST_SHEET_NAME - 6)} ${copy}`.trim();
  }
  taken.add(name.toLowerCase());
  return name;
}

async function writeTabs(tabs: Tab[]) {
  const taken = new Set<string>();
  const sheets = tabs.map(({name, lines, headed}) => ({
    sheet: sheetName(name, taken),
    data: lines,
    columns: columnWidths(lines),
    stickyRowsCount: headed ? 1 : undefined,
  }));
  return new Uint8Array(await writeXlsxFile(sheets).toArrayBuffer());
}

/** One sheet per table, with its headings frozen in the first row. */
export const writeWorkbook = (sheets: Worksheet[]) => writeTabs(sheets.map(tableTab));

function summaryLines(block: Block): Line[] {
  const titled = (title: string | undefined, lines: Line[]) => [[], ...(title ? [bold([title])] : []), ...lines];
  switch (block.kind) {
    case 'headline':
      return titled(undefined, [labelled({...block, strong: true})]);
    case 'figures':
      return titled(block.title, block.figures.map(labelled));
    case 'rows':
      return titled(block.title, block.rows.map(labelled));
    case 'goods': {
      const entries = block.entries.map(({name, value, detail}) => plain([name, value, detail]));
      return titled(block.title, block.total ? [...entries, labelled({...block.total, strong: true})] : entries);
    }
    case 'text':
      return titled(block.title, [plain([block.text])]);
    case 'table':
    case 'signatures':
      return [];
  }
}

/** Each table gets a sheet to itself, so that it sorts and sums. The heading and the other figures follow on the last. */
export function toWorkbook({sections}: PaperDocument, summaryName: string) {
  const tables = sections.flatMap(({title, blocks}) =>
    blocks.flatMap(block => (block.kind === 'table' ? [tableTab({...block, name: block.title ?? title})] : [])),
  );
  const lines = sections.flatMap(({letterhead, title, number, stamp, lines: small, blocks}) => [
    ...present([letterhead?.name, title, number, stamp]).map(text => bold([text])),
    ...small.map(text => plain([text])),
    ...blocks.flatMap(summaryLines),
    [],
  ]);
  return writeTabs([...tables, {name: summaryName, lines, headed: false}]);
}
