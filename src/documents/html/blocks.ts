import type {Format} from '@/lib/format';
import {inGroupsOf} from '@/lib/inGroups';
import {
  cellText,
  columnKinds,
  isBlank,
  pictureUri,
  type Block,
  type Cell,
  type Entry,
  type Row,
  type Table,
} from '../model';
import {ROLL_COLUMNS} from '../sizes';
import {markup, type Markup} from './markup';

export interface Setting {
  format: Format;
  roll: boolean;
  /** Awaited after each few lines of a table, so that a long one lets the screen draw. */
  afterLines(count: number): Promise<void>;
}

const LINES_AT_ONCE = 25;
const DENSE_FROM_COLUMNS = 9;
// A loan's number or a phone number is misread when a line breaks inside it.
const ONE_SHORT_WORD = /^\S{1,22}$/;

const rowMarkup = ({label, value, strong}: Row, {format}: Setting) =>
  markup`<div class="row ${strong && 'strong'}"><span>${label}</span><b class="${typeof value !== 'string' && 'whole'}">${cellText(value, format)}</b></div>`;

function entryMarkup({name, detail, value, photo}: Entry, at: number, {format, roll}: Setting) {
  const picture = photo && !roll && markup`<img alt="" src="${pictureUri(photo)}">`;
  const words = markup`<div><b>${name}</b><small>${detail}</small></div>`;
  return markup`<div class="entry"><i>${at + 1}</i>${picture}${words}<span class="whole">${cellText(value, format)}</span></div>`;
}

function cardMarkup({columns}: Table, [first, ...rest]: Cell[], setting: Setting) {
  const lines = rest.map(
    (value, at) => !isBlank(value) && rowMarkup({label: columns[at + 1]?.title ?? '', value}, setting),
  );
  return markup`<div class="card"><h4>${cellText(first, setting.format)}</h4>${lines}</div>`;
}

async function tableMarkup(table: Table, setting: Setting) {
  const {columns, rows, totals} = table;
  if (rows.length === 0 && table.empty) {
    return markup`<p class="empty">${table.empty}</p>`;
  }
  if (setting.roll && columns.length > ROLL_COLUMNS) {
    return markup`${rows.map(row => cardMarkup(table, row, setting))}${totals && cardMarkup(table, totals, setting)}`;
  }
  const kinds = columnKinds(table);
  const cells = (row: Cell[]) =>
    kinds.map((kind, at) => {
      const text = cellText(row[at], setting.format);
      const whole = typeof row[at] !== 'string' || ONE_SHORT_WORD.test(text);
      return markup`<td class="${kind}${whole && ' whole'}">${text}</td>`;
    });
  const headings = columns.map(({title}, at) => markup`<th class="${kinds[at]}">${title}</th>`);
  const body: Markup[] = [];
  for (const some of inGroupsOf(LINES_AT_ONCE, rows)) {
    body.push(...some.map(row => markup`<tr>${cells(row)}</tr>`));
    await setting.afterLines(some.length);
  }
  // Totals are the body's last row: a <tfoot> would repeat on every page, as the headings do.
  const last = totals && markup`<tr class="totals">${cells(totals)}</tr>`;
  const dense = columns.length >= DENSE_FROM_COLUMNS && 'dense';
  return markup`<table class="${dense}"><thead><tr>${headings}</tr></thead><tbody>${body}${last}</tbody></table>`;
}

async function contentMarkup(block: Block, setting: Setting): Promise<Markup | Markup[]> {
  const text = (cell: Cell) => cellText(cell, setting.format);
  switch (block.kind) {
    case 'headline':
      return markup`<span>${block.label}</span><b>${text(block.value)}</b><small>${block.note}</small>`;
    case 'figures': {
      const boxes = block.figures.map(
        ({label, value, note, strong}) =>
          markup`<div class="${strong && 'strong'}"><span>${label}</span><b>${text(value)}</b><small>${note}</small></div>`,
      );
      return markup`<div class="boxes">${boxes}</div>`;
    }
    case 'rows':
      return block.rows.map(row => rowMarkup(row, setting));
    case 'goods': {
      const total = block.total && rowMarkup({...block.total, strong: true}, setting);
      return markup`${block.entries.map((entry, at) => entryMarkup(entry, at, setting))}${total}`;
    }
    case 'table':
      return tableMarkup(block, setting);
    case 'text':
      return markup`<p class="${block.small && 'fine'}">${block.text}</p>`;
    case 'signatures':
      return block.labels.map(label => markup`<span>${label}</span>`);
  }
}

async function blockMarkup(block: Block, setting: Setting) {
  const title = 'title' in block && block.title && markup`<h3>${block.title}</h3>`;
  return markup`<section class="${block.kind}">${title}${await contentMarkup(block, setting)}</section>`;
}

/** On a sheet, two lists of rows that follow each other stand side by side. */
export async function blocksMarkup(blocks: readonly Block[], setting: Setting) {
  const drawn: Markup[] = [];
  let waiting = false;
  for (const block of blocks) {
    const pairs: boolean = waiting && block.kind === 'rows';
    const one = await blockMarkup(block, setting);
    drawn.push(pairs ? markup`<div class="pair">${drawn.pop()}${one}</div>` : one);
    waiting = !setting.roll && !pairs && block.kind === 'rows';
  }
  return drawn;
}
