// The one table layout that every report and book is written in.
import {money, type Block, type Cell, type PaperDocument, type Stationery, type Table} from '@/documents';
import type {Translate} from '@/i18n';
import type words from '@/i18n/en/books.json';
import {present, type Optional} from '@/lib/present';

type Heading = keyof typeof words.column;

export interface Column<Row> {
  heading: Heading;
  cell(row: Row): Cell;
  summed?: boolean;
}

export const column = <Row>(heading: Heading, cell: (row: Row) => Cell): Column<Row> => ({heading, cell});
/** A column that is added up in the last row. */
export const summed = <Row>(heading: Heading, cell: (row: Row) => Cell): Column<Row> => ({heading, cell, summed: true});
export const amount = <Row>(heading: Heading, value: (row: Row) => number | null) =>
  summed<Row>(heading, row => money(value(row)));

export interface Layout<Row> {
  title?: string;
  columns: Optional<Column<Row>>[];
  empty?: string;
}

function totalCell(cells: Cell[]): Cell {
  const figures = cells.filter(cell => cell !== null && typeof cell === 'object' && cell.kind !== 'day');
  if (!figures[0]) {
    const counts = cells.filter(cell => typeof cell === 'number');
    return counts.length > 0 ? counts.reduce((total, count) => total + count) : null;
  }
  // Weights are added as whole milligrams, so that no fraction drifts.
  const scale = figures[0].kind === 'grams' ? 1000 : 1;
  return {...figures[0], value: figures.reduce((total, {value}) => total + Math.round(value * scale), 0) / scale};
}

/** A table that takes its rows in several helpings, and keeps its totals as it goes. */
export function growingTable<Row>(t: Translate, layout: Layout<Row>) {
  const columns = present(layout.columns);
  const rows: Cell[][] = [];
  let totals: Cell[] = columns.map(() => null);
  return {
    add(more: readonly Row[]) {
      const cells = more.map(row => columns.map(({cell}) => cell(row)));
      totals = columns.map((one, at) =>
        one.summed ? totalCell([totals, ...cells].map(row => row[at] ?? null)) : null,
      );
      cells.forEach(row => rows.push(row));
    },
    table: (): Table => ({
      kind: 'table',
      title: layout.title,
      columns: columns.map(({heading}) => ({title: t(`books.column.${heading}`)})),
      rows,
      totals: totals.some(total => total !== null) ? [t('common.total'), ...totals.slice(1)] : undefined,
      empty: layout.empty ?? t('books.nothing'),
    }),
  };
}

export function table<Row>(t: Translate, rows: readonly Row[], layout: Layout<NoInfer<Row>>) {
  const whole = growingTable(t, layout);
  whole.add(rows);
  return whole.table();
}

/** On a phone, the last row of a long table is far away. */
export function withTotalsAbove(long: Table): Block[] {
  const figures = long.columns
    .map(({title}, at) => ({label: title, value: long.totals?.[at] ?? null}))
    .filter(({value}) => typeof value === 'object' && value?.kind === 'money');
  return figures.length > 0 ? [{kind: 'figures', figures}, long] : [long];
}

export interface Cover {
  title: string;
  /** The days and the branches that it speaks of, in words. */
  when: string;
  where: string;
}

export function reportDocument(
  {style, letterhead}: Stationery,
  {title, when, where}: Cover,
  blocks: Block[],
): PaperDocument {
  const name = `${title} ${when.replace(' – ', ' ')} ${where}`;
  return {name, style, sections: [{letterhead, title, lines: present([when, where]), blocks}]};
}
