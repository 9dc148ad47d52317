// A document as a flat list of short pieces, for narrow media: a virtual list, a printer's strips, a roll's length.
import {
  columnKinds,
  type Block,
  type Cell,
  type Column,
  type ColumnKind,
  type Entry,
  type Row,
  type Section,
  type Table,
} from './model';

type Whole<Kind> = Extract<Block, {kind: Kind}>;

export type Piece =
  | {kind: 'head'; section: Section}
  | {kind: 'title'; title?: string}
  | {kind: 'row'; row: Row}
  | {kind: 'entry'; entry: Entry; place: number}
  | {kind: 'line'; cells: Cell[]; kinds: ColumnKind[]; role: 'headings' | 'row' | 'totals'}
  | {kind: 'card'; cells: Cell[]; columns: Column[]; role: 'row' | 'totals'; share?: number}
  | {kind: 'footer'; text: string}
  | Whole<'headline' | 'figures' | 'text' | 'signatures'>;

function lastAmount(cells: Cell[] = []) {
  const last = cells.at(-1);
  return typeof last === 'object' && last?.kind === 'money' ? last.value : 0;
}

function tablePieces(table: Table, mostColumns: number): Piece[] {
  const {columns, rows, totals, empty, bars} = table;
  if (rows.length === 0 && empty) {
    return [{kind: 'text', text: empty, small: true}];
  }
  const kinds = columnKinds(table);
  const fits = columns.length <= mostColumns;
  const shareOf = (cells: Cell[]) => (bars ? lastAmount(cells) / (lastAmount(totals) || 1) : undefined);
  const piece = (cells: Cell[], role: 'row' | 'totals'): Piece =>
    fits ? {kind: 'line', cells, kinds, role} : {kind: 'card', cells, columns, role, share: shareOf(cells)};
  const headings: Piece = {kind: 'line', cells: columns.map(({title}) => title), kinds, role: 'headings'};
  return [
    ...(fits ? [headings] : []),
    ...rows.map(row => piece(row, 'row')),
    ...(totals ? [piece(totals, 'totals')] : []),
  ];
}

function contentPieces(block: Block, mostColumns: number): Piece[] {
  switch (block.kind) {
    case 'rows':
      return block.rows.map(row => ({kind: 'row', row}));
    case 'goods': {
      const entries = block.entries.map((entry, at): Piece => ({kind: 'entry', entry, place: at + 1}));
      return block.total ? [...entries, {kind: 'row', row: {...block.total, strong: true}}] : entries;
    }
    case 'table':
      return tablePieces(block, mostColumns);
    case 'text':
      return block.text.split(/\n\s*\n/).map(text => ({...block, text}));
    default:
      return [block];
  }
}

export function piecesOf(section: Section, mostColumns: number): Piece[] {
  const body = section.blocks.flatMap((block): Piece[] => {
    const content = contentPieces(block, mostColumns);
    return block.kind === 'headline' || block.kind === 'signatures'
      ? content
      : [{kind: 'title', title: block.title}, ...content];
  });
  const footer: Piece[] = section.footer ? [{kind: 'footer', text: section.footer}] : [];
  return [{kind: 'head', section}, ...body, ...footer];
}
