// An .xlsx file, written a few rows at a time. The libraries that run on a phone write it in one call,
// which holds up the screen for seconds.
import {strToU8} from 'fflate';
import {convertDateToSerialNumber, escapeXString, getCellAddress, sanitizeTextContent} from 'write-excel-file/utility';
import {sum} from '@core/money';
import {pacer, type OnProgress} from '@core/pause';
import {inGroupsOf} from '@/lib/inGroups';
import {zipInMemory, type ArchiveFile} from '@/lib/zip';
import type {Cell} from '../model';
import {frameParts, NAMESPACE, PROLOGUE, sheetPart, styleOf, TEXTS_PART, type Look} from './parts';

export {XLSX_TYPE} from './parts';

export interface Line {
  cells: Cell[];
  look: Look;
}

export interface Tab {
  name: string;
  /** A first line of headings is frozen. */
  lines: Line[];
}

const LONGEST_SHEET_NAME = 31;
const WIDTH = {least: 13, most: 48, rowsSampled: 200};
const LINES_AT_ONCE = 100;
const TEXTS_AT_ONCE = 500;

const FROZEN_ROW =
  '<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>';

function numberOf(cell: Exclude<Cell, string | null>) {
  if (typeof cell === 'number') {
    return cell;
  }
  if (cell.kind === 'day') {
    return convertDateToSerialNumber(new Date(`${cell.value}T00:00:00Z`));
  }
  return cell.kind === 'money' ? cell.value / 100 : cell.value;
}

function lettersIn(cell: Cell) {
  if (cell === null || (typeof cell === 'object' && cell.kind === 'day')) {
    return 0;
  }
  return typeof cell === 'string' ? cell.length + 2 : String(numberOf(cell)).length + 9;
}

function columnsXml(lines: Line[]) {
  const widths = [WIDTH.least];
  for (const {cells} of lines.slice(0, WIDTH.rowsSampled)) {
    cells.forEach((cell, at) => {
      widths[at] = Math.min(WIDTH.most, Math.max(widths[at] ?? WIDTH.least, lettersIn(cell)));
    });
  }
  const columns = widths.map((width, at) => `<col min="${at + 1}" max="${at + 1}" width="${width}" customWidth="1"/>`);
  return `<cols>${columns.join('')}</cols>`;
}

/** A cell names its text by its place in `texts`. Apple's viewers show nothing for a text written in the cell. */
function rowXml({cells, look}: Line, row: number, texts: Map<string, number>) {
  const filled = cells.map((cell, column) => {
    if (cell === null || cell === '') {
      return '';
    }
    const address = getCellAddress(row, column);
    if (typeof cell !== 'string') {
      const style = styleOf(look, typeof cell === 'number' ? 'count' : cell.kind);
      return `<c r="${address}" s="${style}"><v>${numberOf(cell)}</v></c>`;
    }
    if (!texts.has(cell)) {
      texts.set(cell, texts.size);
    }
    return `<c r="${address}" s="${styleOf(look, 'text')}" t="s"><v>${texts.get(cell)}</v></c>`;
  });
  return `<row r="${row + 1}">${filled.join('')}</row>`;
}

const textXml = (text: string) => `<si><t xml:space="preserve">${sanitizeTextContent(escapeXString(text))}</t></si>`;

/** Excel refuses a whole file over one sheet name that is long, repeated or holds a reserved sign. */
function sheetName(wanted: string, taken: Set<string>) {
  const clean = wanted.replace(/[[\]/\\:*?']/g, ' ').trim();
  let name = clean.slice(0, LONGEST_SHEET_NAME);
  for (let copy = 2; name === '' || taken.has(name.toLowerCase()); copy++) {
    name = `${clean.slice(0, LONGEST_SHEET_NAME - 6)} ${copy}`.trim();
  }
  taken.add(name.toLowerCase());
  return name;
}

export function writeXlsx(tabs: Tab[], onProgress?: OnProgress) {
  const pace = pacer(onProgress);
  const lineCount = sum(tabs.map(({lines}) => lines.length));
  const texts = new Map<string, number>();
  let written = 0;

  async function* sheetChunks({lines}: Tab) {
    const view = lines[0]?.look === 'heading' ? FROZEN_ROW : '';
    yield strToU8(`${PROLOGUE}<worksheet ${NAMESPACE}>${view}${columnsXml(lines)}<sheetData>`);
    let row = 0;
    for (const some of inGroupsOf(LINES_AT_ONCE, lines)) {
      await pace(written / lineCount);
      yield strToU8(some.map(line => rowXml(line, row++, texts)).join(''));
      written += some.length;
    }
    yield strToU8('</sheetData></worksheet>');
  }

  async function* textChunks() {
    yield strToU8(`${PROLOGUE}<sst ${NAMESPACE}>`);
    for (const some of inGroupsOf(TEXTS_AT_ONCE, [...texts.keys()])) {
      await pace(1);
      yield strToU8(some.map(textXml).join(''));
    }
    yield strToU8('</sst>');
  }

  async function* parts(): AsyncGenerator<ArchiveFile> {
    const taken = new Set<string>();
    for (const [name, xml] of Object.entries(frameParts(tabs.map(tab => sheetName(tab.name, taken))))) {
      yield {name, chunks: [strToU8(PROLOGUE + xml)], compress: true};
    }
    for (const [at, tab] of tabs.entries()) {
      yield {name: `xl/${sheetPart(at)}`, chunks: sheetChunks(tab), compress: true};
    }
    yield {name: `xl/${TEXTS_PART}`, chunks: textChunks(), compress: true};
  }

  return zipInMemory(parts());
}
