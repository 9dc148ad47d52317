import type {z} from 'zod';
import {isDay, type Day} from '../dates';
import {parseDecimal} from '../money';
import {isPhoneNumber, phoneDigits} from '../phone';
import {field, LIMITS} from '../records';
import {periodIn, type Column} from './columns';
import type {Conventions} from './conventions';
import {readDay} from './dateCells';
import {phoneText, readAmount, readMeasure, readRate, readSignedAmount, type Measure} from './numberCells';
import type {Cell} from './sheet';
import type {Row, Table} from './table';
import {PROBLEM_CODES, type Problem, type ProblemCode, type ShopDefaults} from './types';

interface Source {
  table: Table;
  conventions: Conventions;
  shop: ShopDefaults;
}

type Outcome<Value> = {value: Value; problem?: undefined} | {problem: ProblemCode};

const FORMULA_ERROR = /^(#(N\/A|[A-Z/0]+[!?])|#{3,})$/;

/** Holds a value to the rule that its record will be saved under. */
export function within<Value>(rule: z.ZodType<Value>, outcome: Outcome<unknown>): Outcome<Value> {
  if (outcome.problem) {
    return {problem: outcome.problem};
  }
  const {data, error} = rule.safeParse(outcome.value);
  return error
    ? {problem: PROBLEM_CODES.find(code => code === error.issues[0]?.message) ?? 'unknownWord'}
    : {value: data};
}

/** Reads one row's cells as typed values. An empty cell gives null; so does a bad one, which is noted in `problems`. */
export class RowReader {
  readonly problems: Problem[] = [];

  constructor(
    readonly source: Source,
    readonly row: Row,
  ) {}

  cell(column: Column) {
    return this.source.table.cell(this.row, column);
  }

  report(code: ProblemCode, column?: Column, otherRow?: number) {
    this.problems.push({
      row: this.row.number,
      column: column ? this.source.table.heading(column) : '',
      code,
      value: column ? String(this.cell(column)).slice(0, LIMITS.line) : '',
      ...(otherRow ? {otherRow} : {}),
    });
  }

  read<Value>(column: Column, parse: (cell: Cell) => Outcome<Value>): Value | null {
    const cell = this.cell(column);
    if (cell === '') {
      return null;
    }
    const outcome: Outcome<Value> = FORMULA_ERROR.test(String(cell)) ? {problem: 'formulaError'} : parse(cell);
    if (outcome.problem) {
      this.report(outcome.problem, column);
      return null;
    }
    return outcome.value;
  }

  text(column: Column, longest: number = LIMITS.line) {
    const text = this.read<string>(column, cell => {
      const value = String(cell);
      // What is left of Hindi after a spreadsheet has saved it in a Western encoding.
      if (/^\?{2}[? .]*$/.test(value)) {
        return {problem: 'lostLetters'};
      }
      return value.length > longest ? {problem: 'tooLong'} : {value};
    });
    return text ?? '';
  }

  /** A ticket or ID number, which an export may have written as 101.0. */
  reference(column: Column) {
    return this.text(column, 60).replace(/^(\d+)\.0$/, '$1');
  }

  word<Meaning>(
    column: Column,
    named: (cell: Cell) => {meaning: Meaning} | undefined,
    problem: ProblemCode = 'unknownWord',
  ) {
    return this.read<Meaning>(column, cell => {
      const known = named(cell);
      return known ? {value: known.meaning} : {problem};
    });
  }

  /** The one or two numbers in a cell, as digits after any plus sign. */
  phones(column: Column) {
    const phones = this.read<string[]>(column, cell => {
      const numbers = phoneText(cell)
        ?.split(/[/,;]/)
        .filter(number => !/^[0 ]*$/.test(number));
      if (!numbers) {
        return {problem: 'roundedPhone'};
      }
      return numbers.length <= 2 && numbers.every(isPhoneNumber)
        ? {value: numbers.map(number => (number.includes('+') ? '+' : '') + phoneDigits(number))}
        : {problem: 'badPhone'};
    });
    return phones ?? [];
  }

  amount(column: Column, rule: z.ZodType<number> = field.money) {
    return this.read(column, cell =>
      within(rule, readAmount(cell, this.mark(column), this.source.conventions.padded.has(column))),
    );
  }

  signedAmount(column: Column) {
    return this.read<number>(column, cell => readSignedAmount(cell, this.mark(column)));
  }

  count<Value>(column: Column, rule: z.ZodType<Value>) {
    return this.read(column, cell => within(rule, parseDecimal(String(cell), 0)));
  }

  measure(column: Column, measure: Measure, rule: z.ZodType<number>) {
    const heading = this.source.table.heading(column);
    return this.read(column, cell => within(rule, readMeasure(cell, this.mark(column), heading, measure)));
  }

  monthlyRate() {
    const {ratePeriod, rateScale} = this.source.conventions;
    return this.read<number>('rate', cell => {
      const parsed = readRate(cell);
      const scale = rateScale === 'fraction' && !String(cell).includes('%') ? 100 : 1;
      const months = (periodIn(cell) ?? ratePeriod) === 'yearly' ? 12 : 1;
      return within(
        field.ratePct,
        parsed.problem ? parsed : {value: Number(((parsed.value * scale) / months).toFixed(4))},
      );
    });
  }

  /** The day in a cell, without noting a problem. */
  peekDay(column: Column) {
    const {conventions, shop} = this.source;
    const text = String(this.cell(column));
    const meant = conventions.swapped.has(column) && isDay(text) ? text.replace(/-(..)-(..)/, '-$2-$1') : text;
    return readDay(meant, conventions.dateOrder[column], shop.today);
  }

  day(column: Column, mayBeAhead = false) {
    return this.read<Day>(column, () => {
      const value = this.peekDay(column);
      if (!value) {
        return {problem: 'badDate'};
      }
      return value > this.source.shop.today && !mayBeAhead ? {problem: 'futureDate'} : {value};
    });
  }

  private mark(column: Column) {
    return this.source.conventions.decimalMark[column] ?? 'point';
  }
}
