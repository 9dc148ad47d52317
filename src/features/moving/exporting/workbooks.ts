// The business as an accountant reads it.
import type {Cell} from '@/documents/model';
import {writeWorkbook, type Worksheet} from '@/documents/workbook';
import {customerSheet, loanSheets} from './loanSheets';
import {cashSheet, moneySheets} from './moneySheets';
import type {Books} from './source';

/** A workbook is built in memory, so a large business gets several, each small enough to be imported again. */
const ROWS_PER_SHEET = 10_000;

/** Every workbook has all the sheets, each going on from where the workbook before left it. */
export async function* workbooks(books: Books, onProgress: (done: number) => void, rowsPerSheet = ROWS_PER_SHEET) {
  const sources = [
    ...(await loanSheets(books)),
    await customerSheet(books),
    ...(await moneySheets(books)),
    await cashSheet(books),
  ];
  const readsLeft = () => sources.reduce((count, {reads}) => count + reads.length, 0);
  const readCount = readsLeft();
  do {
    const sheets: Worksheet[] = [];
    for (const {name, titles, reads} of sources) {
      const rows: Cell[][] = [];
      while (rows.length < rowsPerSheet && reads.length > 0) {
        (await reads.shift()?.())?.forEach(row => rows.push(row));
        onProgress(1 - readsLeft() / readCount);
      }
      sheets.push({name, columns: titles.map(title => ({title})), rows});
    }
    yield await writeWorkbook(sheets);
  } while (readsLeft() > 0);
}
