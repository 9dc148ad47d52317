// A document is described once, as plain data. The screen, the PDF, the spreadsheet and the printer each draw it.
import type {Day} from '@core/dates';
import type {Money} from '@core/money';
import type {Format, FormatSettings} from '@/lib/format';
import {present, type Optional} from '@/lib/present';

export type Figure = {kind: 'money' | 'grams' | 'percent'; value: number} | {kind: 'day'; value: Day};

/** A string is always text, and a bare number is a count. Figures keep their type for spreadsheets. */
export type Cell = string | number | Figure | null;

export const money = (value: Money | null): Cell => (value === null ? null : {kind: 'money', value});
export const grams = (value: number | null): Cell => (value === null ? null : {kind: 'grams', value});
export const percent = (value: number | null): Cell => (value === null ? null : {kind: 'percent', value});
export const day = (value: Day | null): Cell => (value === null ? null : {kind: 'day', value});

export interface Picture {
  mimeType: string;
  base64: string;
}

export interface Row {
  label: string;
  value: Cell;
  /** A total, or the figure that the reader came for. */
  strong?: boolean;
}

export interface Column {
  title: string;
}

export interface Table {
  kind: 'table';
  title?: string;
  /** Where they don't fit side by side, each row becomes a card headed by its first cell. */
  columns: Column[];
  rows: Cell[][];
  totals?: Cell[];
  /** On a narrow screen, each row is a bar: its share of the last column's total. */
  bars?: boolean;
  /** Said in place of a table without rows. */
  empty?: string;
}

export interface Entry {
  name: string;
  detail: string;
  value: Cell;
  photo?: Picture;
}

export type Block =
  | {kind: 'headline'; label: string; value: Cell; note?: string}
  /** Boxes side by side, each with one figure. */
  | {kind: 'figures'; title?: string; figures: (Row & {note?: string})[]}
  | {kind: 'rows'; title?: string; rows: Row[]}
  | {kind: 'goods'; title?: string; entries: Entry[]; total?: Row}
  | Table
  | {kind: 'text'; title?: string; text: string; small?: boolean}
  | {kind: 'signatures'; labels: string[]};

export interface Letterhead {
  name: string;
  lines: string[];
  logo?: Picture;
}

/** One receipt, notice or report. It starts on a new page and runs over as many as it needs. */
export interface Section {
  letterhead?: Letterhead;
  title: string;
  number?: string;
  /** Small lines under the title: the date, the range, the branch. */
  lines: string[];
  /** DUPLICATE or VOID, in the document's language. */
  stamp?: string;
  /** What its QR code holds. */
  code?: string;
  blocks: Block[];
  footer?: string;
}

export interface PaperDocument {
  /** The file's name, without an extension. */
  name: string;
  /** Which part it is of a longer document, for the end of the file's name. */
  part?: string;
  style: FormatSettings;
  sections: Section[];
}

export const isBlank = (cell: Cell | undefined) => cell === null || cell === undefined || cell === '';

/** Titled rows, without those that have nothing to say. */
export function rows(title: string | undefined, candidates: readonly Optional<Row>[]): Block {
  return {kind: 'rows', title, rows: present(candidates).filter(row => !isBlank(row.value))};
}

export function cellText(cell: Cell | undefined, format: Format): string {
  if (cell === null || cell === undefined || typeof cell === 'string') {
    return cell ?? '';
  }
  if (typeof cell === 'number') {
    return Number.isInteger(cell) ? format.count(cell) : String(cell);
  }
  switch (cell.kind) {
    case 'money':
      return format.money(cell.value);
    case 'grams':
      return format.weight(cell.value);
    case 'percent':
      return format.percent(cell.value);
    case 'day':
      return format.day(cell.value);
  }
}

export type ColumnKind = 'text' | 'day' | 'number';

/** What each column holds, judged by its first filled cell. Numbers line up on the right. */
export function columnKinds(table: Pick<Table, 'columns' | 'rows'>): ColumnKind[] {
  return table.columns.map((_, at) => {
    const cell = table.rows.find(row => !isBlank(row[at]))?.[at] ?? '';
    if (typeof cell === 'string') {
      return 'text';
    }
    return typeof cell === 'object' && cell.kind === 'day' ? 'day' : 'number';
  });
}

export const pictureUri = ({mimeType, base64}: Picture) => `data:${mimeType};base64,${base64}`;

/** A name that every file system and share target accepts. */
export function fileName({name, part}: PaperDocument, extension: string) {
  const safe = [...name].map(letter => (letter < ' ' || '\\/:*?"<>|#%.'.includes(letter) ? ' ' : letter));
  const stem = safe.slice(0, 60).join('').trim().replace(/\s+/g, '-') || 'Pledgewell';
  return `${present([stem, part]).join('-')}.${extension}`;
}
