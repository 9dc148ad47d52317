import {randomUUID} from 'node:crypto';
import {stationeryFor} from '@/documents';
import {bookCover, BOOKS} from '@/features/reports/books';
import {reportDocument} from '@/features/reports/table';
import {shopDirectory} from '@/store';

export const act = (action, shift, input?) => action(shift, randomUUID(), input);

const paperOf = async db => stationeryFor({...(await shopDirectory(db)), branchId: null, language: 'en'});

const plain = cell => (cell && typeof cell === 'object' ? cell.value : cell);

/** A book, with each table's rows and totals by heading, and its other figures by label. */
export async function readBook(db, name: keyof typeof BOOKS, scope, options = {}) {
  const paper = await paperOf(db);
  const blocks = await BOOKS[name].read({...(await shopDirectory(db)), ...paper, ...scope, db, ...options});
  const tables = blocks
    .filter(block => block.kind === 'table')
    .map(({title, columns, rows, totals = []}) => {
      const named = (cells, blank) =>
        Object.fromEntries(columns.map((one, at) => [one.title, plain(cells[at]) ?? blank]));
      return {title, rows: rows.map(cells => named(cells, null)), totals: named(totals, 0)};
    });
  const labelled = blocks.flatMap(block =>
    block.kind === 'headline' ? [block] : block.kind === 'rows' ? block.rows : (block.figures ?? []),
  );
  return {
    ...tables[0],
    tables,
    figures: Object.fromEntries(labelled.map(({label, value}) => [label, plain(value)])),
    document: reportDocument(paper, bookCover(paper, name, scope, ''), blocks),
  };
}
