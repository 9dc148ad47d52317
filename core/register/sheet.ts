// A register as a grid of cells, whatever kind of file it came from.

export const FILE_LIMITS = {
  rows: 50_000,
  columns: 200,
  megabytes: 20,
  unpackedMegabytes: 100,
  titleRows: 50,
  branches: 50,
} as const;
export const MEGABYTE = 1024 * 1024;
/** Readers stop here, which is enough to tell that a sheet is over the limit. */
export const ROWS_TO_LOAD = FILE_LIMITS.rows + FILE_LIMITS.titleRows + 3;

/** A workbook's dates arrive as YYYY-MM-DD, and its percent cells as the number that they show. */
export type Cell = string | number;

export interface Sheet {
  /** Empty for a text file. */
  name: string;
  rows: Cell[][];
  /** Whether the file holds more rows than were loaded. */
  cutShort: boolean;
}

export type FileKind =
  'pdf' | 'picture' | 'oldOffice' | 'document' | 'otherSpreadsheet' | 'archive' | 'webPage' | 'json';

/** Why nothing can be read. Worded under `moving.refusals`. */
export type Refusal =
  | {code: 'empty' | 'notUtf8' | 'damaged' | 'noHeadings' | 'noRows'}
  | {code: 'tooBig' | 'unpacksTooBig' | 'tooManyRows' | 'tooManyColumns' | 'tooManyBranches'; limit: number}
  | {code: 'wrongKind'; kind: FileKind}
  | {code: 'brokenQuotes'; row: number}
  | {code: 'missingColumn'; column: 'name' | 'principal' | 'startDate'};

export type Opened = {sheets: Sheet[]} | {refusal: Refusal};

/** One line of plain text, without the control characters and odd spaces that pasting leaves. */
export const tidy = (text: string) =>
  text
    .replace(/[\s\p{Cc}\p{Cs}\u200b\u200e\u200f\u202a-\u202e]+/gu, ' ')
    .trim()
    .normalize('NFC');

/** Lower-case words only, so that "PLEDGE NO." and "Pledge No" compare equal. */
export const fold = (cell: Cell) =>
  String(cell)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\u093c|\u200c|\u200d|['’]/g, '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();

/** Looks a cell up among each meaning's spellings, which are separated by `|`. */
export function vocabulary<Meaning extends string>(spellings: Record<Meaning, string>) {
  const squash = (cell: Cell) => fold(cell).replace(/ /g, '');
  const meanings = new Map(
    (Object.keys(spellings) as Meaning[]).flatMap(meaning =>
      spellings[meaning].split('|').map((spelling, rank) => [squash(spelling), {meaning, rank}] as const),
    ),
  );
  return (cell: Cell) => meanings.get(squash(cell));
}
