import {guessColumns, isOnlyUnit, type ColumnPlaces} from './columns';
import {FILE_LIMITS, tidy, type Cell, type Sheet} from './sheet';

export interface Layout {
  /** Indexes into the sheet's rows. */
  headingRow: number;
  firstRow: number;
  headings: string[];
  /** A guess, for the owner to confirm or change. */
  columns: ColumnPlaces;
}

const textsOf = (row: Cell[] = []) => row.slice(0, FILE_LIMITS.columns).map(cell => tidy(String(cell)));

/** The row near the top with the most known headings or, when none is known, the first of the fullest. */
export function findHeadingRow(rows: Cell[][]) {
  let best = {index: 0, known: 0, filled: 0};
  rows.slice(0, FILE_LIMITS.titleRows + 1).forEach((row, index) => {
    const texts = textsOf(row).filter(Boolean);
    const known = Object.keys(guessColumns(texts)).length;
    if (known > best.known || (best.known === 0 && texts.length > best.filled)) {
      best = {index, known, filled: texts.length};
    }
  });
  return best;
}

/** Pass `headingRow` when the owner points at another row. */
export function guessLayout({name, rows}: Sheet, headingRow = findHeadingRow(rows).index): Layout {
  const own = textsOf(rows[headingRow]);
  const below = textsOf(rows[headingRow + 1]);
  const units = below.some(Boolean) && below.every(isOnlyUnit) ? below : [];
  // A workbook's cells cannot slip sideways, so there a column without a heading is still a column.
  const width = name ? rows.reduce((widest, row) => Math.max(widest, row.length), 0) : own.length;
  const headings = Array.from({length: width}, (_, place) => `${own[place] ?? ''} ${units[place] ?? ''}`.trim());
  return {headingRow, firstRow: headingRow + (units.length > 0 ? 2 : 1), headings, columns: guessColumns(headings)};
}
