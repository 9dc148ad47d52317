// A PDF's page size is given before its text is laid out, so the length of a roll is reckoned from the text.
// The reckoning is generous; if it still falls short, the rest follows on a second page.
import type {Format} from '@/lib/format';
import {cellText, isBlank, type Cell, type Section} from './model';
import {piecesOf, type Piece} from './pieces';
import {PAPERS, ROLL_COLUMNS, type Roll} from './sizes';

const MM_PER_POINT = 25.4 / 72;
const LETTER_EMS = 0.54;
const LINE_EMS = 1.4;
const LOGO_MM = 18;
const CODE_MM = 28;

function pieceLengthMm(piece: Piece, roll: Roll, format: Format): number {
  const {widthMm, marginMm, fontPt} = PAPERS[roll];
  const em = fontPt * MM_PER_POINT;
  const lettersPerLine = (widthMm - 2 * marginMm) / (em * LETTER_EMS);
  const lines = (cells: (Cell | undefined)[], scale = 1) =>
    cells
      .filter(cell => !isBlank(cell))
      .flatMap(cell => cellText(cell, format).split('\n'))
      .reduce(
        (mm, line) => mm + Math.max(1, Math.ceil((line.length * scale) / lettersPerLine)) * em * LINE_EMS * scale,
        0,
      );
  const row = (label: string, value: Cell) => {
    const together = `${label} ${cellText(value, format)}`;
    return lines(together.length > lettersPerLine ? [label, value] : [together]) + 0.2 * em;
  };

  switch (piece.kind) {
    case 'head': {
      const {letterhead, title, number, stamp, code, lines: small} = piece.section;
      const text =
        lines([letterhead?.name, title, number, stamp], 1.5) + lines([...(letterhead?.lines ?? []), ...small]);
      return text + (stamp ? 4 : 2) * em + (letterhead?.logo ? LOGO_MM : 0) + (code ? CODE_MM : 0);
    }
    case 'title':
      return lines([piece.title]) + 1.6 * em;
    case 'headline':
      return lines([piece.label, piece.note]) + lines([piece.value], 1.8) + 1.3 * em;
    case 'figures':
      return lines(piece.figures.flatMap(({label, value, note}) => [label, value, note])) + piece.figures.length * em;
    case 'row':
      return row(piece.row.label, piece.row.value);
    case 'entry':
      return lines([piece.entry.name, piece.entry.detail], 1.1) + lines([piece.entry.value]) + 0.4 * em;
    case 'line':
      return row(cellText(piece.cells[0], format), piece.cells[1] ?? null);
    case 'card':
      return piece.cells.reduce<number>(
        (mm, cell, at) => (isBlank(cell) ? mm : mm + row(piece.columns[at]?.title ?? '', cell)),
        0.6 * em,
      );
    case 'text':
      return lines([piece.text], piece.small ? 0.85 : 1) + em;
    case 'footer':
      return lines([piece.text]) + LINE_EMS * em;
    case 'signatures':
      return lines(piece.labels) + piece.labels.length * 3.5 * em;
  }
}

export function sectionLengthMm(section: Section, roll: Roll, format: Format) {
  return piecesOf(section, ROLL_COLUMNS).reduce(
    (mm, piece) => mm + pieceLengthMm(piece, roll, format),
    3 * PAPERS[roll].marginMm,
  );
}

/** A phone draws a strip at its own density before shrinking it, so a whole ticket at once could exhaust its memory. */
const STRIP_MM = 100;

export function stripsOf(section: Section, roll: Roll, format: Format) {
  const strips: Piece[][] = [];
  let filled = Infinity;
  for (const piece of piecesOf(section, ROLL_COLUMNS)) {
    const length = pieceLengthMm(piece, roll, format);
    if (filled + length > STRIP_MM) {
      strips.push([]);
      filled = 0;
    }
    strips[strips.length - 1]?.push(piece);
    filled += length;
  }
  return strips;
}
