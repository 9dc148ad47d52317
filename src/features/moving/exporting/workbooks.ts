// The business as an accountant reads it.
import {sum} from '@core/money';
import type {OnProgress} from '@core/pause';
import {writeWorkbook, type Worksheet} from '@/documents/workbook';
import {customerSheet, loanSheets} from './loanSheets';
import {cashSheet, moneySheets} from './moneySheets';
import type {Books} from './source';

/** A workbook is built in memory, so a large business gets several, each small enough to be imported again. */
const ROWS_PER_SHEET = 10_000;

/** Every workbook has all the sheets, each going on from where the workbook before left it. */
export async function* workbooks(books: Books, onProgress: OnProgress, rowsPerSheet = ROWS_PER_SHEET) {
  const sources = await Promise.all([loanSheets, customerSheet, moneySheets, cashSheet].map(open => open(books)));
  const slicesLeft = () => sum(sources.map(source => source.slicesLeft));
  const sliceCount = slicesLeft();
  const shareRead = () => 1 - slicesLeft() / sliceCount;
  do {
    // Half of a slice's share of the progress is for reading it, and half for writing its rows.
    const before = shareRead();
    const half = () => (shareRead() - before) / 2;
    const sheets: Worksheet[] = [];
    for (const source of sources) {
      sheets.push(...(await source.next(rowsPerSheet, () => onProgress(before + half()))));
    }
    yield await writeWorkbook(sheets, written => onProgress(before + half() * (1 + written)));
  } while (slicesLeft() > 0);
}
