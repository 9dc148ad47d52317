// Tables and documents, laid out as the sheets of a workbook.
import type {OnProgress} from '@core/pause';
import {present} from '@/lib/present';
import type {Block, Cell, PaperDocument, Row, Table} from './model';
import {writeXlsx, type Line, type Tab} from './xlsx';

export {XLSX_TYPE} from './xlsx';

export interface Worksheet extends Pick<Table, 'columns' | 'rows' | 'totals'> {
  name: string;
}

const plain = (cells: Cell[]): Line => ({cells, look: 'plain'});
const bold = (cells: Cell[]): Line => ({cells, look: 'bold'});
const labelled = ({label, value, strong}: Row) => (strong ? bold : plain)([label, value]);
const BLANK = plain([]);

function tableTab({name, columns, rows, totals}: Worksheet): Tab {
  const headings: Line = {cells: columns.map(({title}) => title), look: 'heading'};
  return {name, lines: [headings, ...rows.map(plain), ...(totals ? [bold(totals)] : [])]};
}

/** One sheet per table, with its headings frozen in the first row. */
export const writeWorkbook = (sheets: Worksheet[], onProgress?: OnProgress) =>
  writeXlsx(sheets.map(tableTab), onProgress);

function summaryLines(block: Block): Line[] {
  const titled = (title: string | undefined, lines: Line[]) => [BLANK, ...(title ? [bold([title])] : []), ...lines];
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
export function toWorkbook({sections}: PaperDocument, summaryName: string, onProgress?: OnProgress) {
  const tables = sections.flatMap(({title, blocks}) =>
    blocks.flatMap(block => (block.kind === 'table' ? [tableTab({...block, name: block.title ?? title})] : [])),
  );
  const lines = sections.flatMap(({letterhead, title, number, stamp, lines: small, blocks}) => [
    ...present([letterhead?.name, title, number, stamp]).map(text => bold([text])),
    ...small.map(text => plain([text])),
    ...blocks.flatMap(summaryLines),
    BLANK,
  ]);
  return writeXlsx([...tables, {name: summaryName, lines}], onProgress);
}
