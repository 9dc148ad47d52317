// What a register adds to a typed number: a decimal mark for the whole column, units and a spreadsheet's own spellings.
import {latinDigits, parseAmount, parseDecimal, type Parsed} from '../money';
import {isOnlyUnit} from './columns';
import {fold, vocabulary, type Cell} from './sheet';

export type DecimalMark = 'point' | 'comma';

const FIGURE = /\d(?:[\d.,]*\d)?/;
const TWO_WAYS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const EXPONENT = /^\d(?:[.,]\d+)?e[+-]?\d{1,2}$/i;

const otherMark = (mark: DecimalMark): DecimalMark => (mark === 'point' ? 'comma' : 'point');

/** The decimal mark that a cell shows. In 1,250 and 1.250 it may as well separate thousands, so it is not `certain`. */
export function markShownBy(cell: Cell): {mark: DecimalMark; certain: boolean} | undefined {
  const figure = typeof cell === 'string' ? (FIGURE.exec(latinDigits(cell))?.[0] ?? '') : '';
  const marks = figure.replace(/\d/g, '');
  if (marks === '') {
    return undefined;
  }
  const last = marks.endsWith('.') ? 'point' : 'comma';
  return /(\.\.|,,)$/.test(marks)
    ? {mark: otherMark(last), certain: true}
    : {mark: last, certain: !TWO_WAYS.test(figure)};
}

/** The cell, spelled so that it can be read only one way. */
function settled(cell: Cell, mark: DecimalMark, decimals: number) {
  if (typeof cell === 'number' || EXPONENT.test(cell)) {
    // A formula's result has more decimals than the sheet shows.
    const scaled = Number(String(cell).replace(',', '.')) * 10 ** decimals;
    return (Math.round(Number(scaled.toPrecision(15))) / 10 ** decimals).toFixed(decimals);
  }
  const shown = markShownBy(cell);
  return shown?.certain === false
    ? latinDigits(cell).replace(FIGURE, figure =>
        figure.replace(/[.,](\d+)/, (_, rest) => (shown.mark === mark ? `.${rest}0` : rest)),
      )
    : latinDigits(cell);
}

export function readAmount(cell: Cell, mark: DecimalMark, padded = false): Parsed {
  const shown = markShownBy(cell);
  // Among amounts like 7,250.50, a 50,00 or a 50.000 is more likely a slip than fifty.
  const isOdd = shown && (shown.certain ? shown.mark !== mark : shown.mark === mark && !padded);
  return isOdd ? {problem: 'ambiguousNumber'} : parseAmount(settled(cell, mark, 2));
}

export function readSignedAmount(cell: Cell, mark: DecimalMark): Parsed {
  const unsigned = typeof cell === 'number' ? Math.abs(cell) : cell.replace(/^[-−]/, '');
  const parsed = readAmount(unsigned, mark);
  return parsed.problem || unsigned === cell ? parsed : {value: 0 - parsed.value};
}

function splitUnit(text: string): [figure: string, unit: string] {
  const at = text.search(/[^\d\s.,\-−]/);
  return at <= 0 ? [text, ''] : [text.slice(0, at), text.slice(at)];
}

export function readRate(cell: Cell): Parsed {
  // No rate reaches a thousand, so any mark in one is decimal.
  const [figure, unit] = splitUnit(settled(cell, markShownBy(cell)?.mark ?? 'point', 6));
  return isOnlyUnit(unit) ? parseDecimal(figure, 6) : {problem: 'notANumber'};
}

const unitNamed = vocabulary({
  gram: 'g|gm|gms|gr|grm|grms|gram|grams|ग्राम|ग्रा',
  kilogram: 'kg|kgs|किलो',
  milligram: 'mg',
  localWeight: 'tola|tolas|oz|dwt|ct|sovereign|pavan|bhori|तोला',
  month: 'm|mo|mth|mths|month|months|माह|महीने|महीना',
  year: 'y|yr|yrs|year|years|साल|वर्ष',
  shortPeriod: 'day|days|week|weeks|दिन',
});
type Unit = NonNullable<ReturnType<typeof unitNamed>>['meaning'];

export type Measure = Partial<Record<Unit, number>>;
export const GRAMS: Measure = {gram: 1, kilogram: 1000, milligram: 0.001};
export const MONTHS: Measure = {month: 1, year: 12};

/** A weight or a term, in the unit beside it or else the heading's. */
export function readMeasure(
  cell: Cell,
  mark: DecimalMark,
  heading: string,
  factors: Measure,
): Parsed | {problem: 'unknownUnit'} {
  const [figure, typedUnit] = splitUnit(settled(cell, mark, 6));
  const parsed = parseDecimal(figure, 6);
  if (parsed.problem) {
    return parsed;
  }
  const unit = typedUnit ? unitNamed(typedUnit) : fold(heading).split(' ').map(unitNamed).reverse().find(Boolean);
  const factor = unit ? factors[unit.meaning] : typedUnit === '' && 1;
  return factor ? {value: Number((parsed.value * factor).toFixed(3))} : {problem: 'unknownUnit'};
}

/** A phone number that a spreadsheet took for a quantity. Null if it has lost digits, as 9.19E+11 has. */
export function phoneText(cell: Cell): string | null {
  const text = String(cell).replace(/^'/, '');
  if (EXPONENT.test(text)) {
    const digits = String(Number(text.replace(',', '.')));
    return text.replace(/e.*|\D/gi, '').length >= digits.length ? digits : null;
  }
  const whole = text.replace(/^(\d{6,})[.,]00?$/, '$1');
  return /^\d{1,3}(,\d{2,3})+$/.test(whole) ? whole.replace(/,/g, '') : whole;
}
