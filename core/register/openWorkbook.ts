import {read, SSF, type CellObject, type WorkSheet} from '@e965/xlsx';
import {unzipSync, zipSync} from 'fflate';
import {dayOfSerial} from './dateCells';
import {FILE_LIMITS, MEGABYTE, ROWS_TO_LOAD, type Cell, type FileKind, type Opened} from './sheet';

const DAYS_FROM_1900_TO_1904 = 1462;

function kindOfArchive(names: string[]): FileKind {
  if (names.some(name => /^(word|ppt)\//.test(name))) {
    return 'document';
  }
  return names.some(name => /^(content\.xml|xl\/workbook\.bin|Index\/)/.test(name)) ? 'otherSpreadsheet' : 'archive';
}

function valueOf(cell: CellObject | undefined, epochShift: number): Cell {
  if (cell?.t === 'e') {
    return '#ERROR!';
  }
  if (typeof cell?.v !== 'number') {
    return String(cell?.v ?? '');
  }
  const format = String(cell.z ?? '');
  if (SSF.is_date(format)) {
    return dayOfSerial(cell.v + epochShift) ?? cell.v;
  }
  // A quoted or escaped percent sign is only a label, and does not scale the number.
  return format.replace(/"[^"]*"|\\./g, '').includes('%') ? Number((cell.v * 100).toPrecision(15)) : cell.v;
}

function rowsOf(sheet: WorkSheet | undefined, epochShift: number): Cell[][] {
  const rows: (CellObject[] | undefined)[] = sheet?.['!data'] ?? [];
  return Array.from(rows, (row = []) => {
    const cells = Array.from(row.slice(0, FILE_LIMITS.columns), cell => valueOf(cell, epochShift));
    // The last cell is enough to tell that a row is over the limit.
    return row.length > FILE_LIMITS.columns ? [...cells, valueOf(row[row.length - 1], epochShift)] : cells;
  });
}

function unpackAndRead(bytes: Uint8Array): Opened {
  const isData = (name: string) => /\.(xml|rels)$/i.test(name);
  const names: string[] = [];
  let unpackedSize = 0;
  unzipSync(bytes, {
    filter: ({name, size, originalSize}) => {
      names.push(name);
      unpackedSize += isData(name) ? Math.max(size, originalSize) : 0;
      return false;
    },
  });
  if (!names.includes('xl/workbook.xml')) {
    return {refusal: {code: 'wrongKind', kind: kindOfArchive(names)}};
  }
  if (unpackedSize > FILE_LIMITS.unpackedMegabytes * MEGABYTE) {
    return {refusal: {code: 'unpacksTooBig', limit: FILE_LIMITS.unpackedMegabytes}};
  }
  // fflate never keeps more than the size that an entry declares, so it unpacks in SheetJS's place.
  const unpacked = zipSync(unzipSync(bytes, {filter: ({name}) => isData(name)}), {level: 0});
  const book = read(unpacked, {
    type: 'array',
    dense: true,
    sheetRows: ROWS_TO_LOAD,
    cellNF: true,
    cellText: false,
    cellHTML: false,
    cellFormula: false,
  });
  // SheetJS leaves out a sheet that it cannot parse.
  if (book.SheetNames.some(name => !book.Sheets[name])) {
    return {refusal: {code: 'damaged'}};
  }
  const epochShift = book.Workbook?.WBProps?.date1904 ? DAYS_FROM_1900_TO_1904 : 0;
  return {
    sheets: book.SheetNames.map(name => ({
      name,
      rows: rowsOf(book.Sheets[name], epochShift),
      cutShort: Number(/\d+$/.exec(book.Sheets[name]?.['!fullref'] ?? '')) > ROWS_TO_LOAD,
    })),
  };
}

export function openWorkbook(bytes: Uint8Array): Opened {
  try {
    return unpackAndRead(bytes);
  } catch {
    return {refusal: {code: 'damaged'}};
  }
}
