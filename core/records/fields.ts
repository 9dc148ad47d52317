// The kinds of value that records are made of. Each message is a key under `problems` in the app's words.
import {z} from 'zod';

export const LIMITS = {
  amount: 999_999_999_999,
  ratePct: 100,
  termMonths: 120,
  itemsPerLoan: 100,
  idPhotos: 3,
  weightG: 1_000_000,
  line: 200,
  paragraph: 1000,
  page: 5000,
} as const;

// PostgreSQL rejects NUL, and half a surrogate pair does not survive UTF-8.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const text = (max: number = LIMITS.line) =>
  z
    .string('required')
    .max(max, 'tooLong')
    .refine(value => !UNSTORABLE.test(value), 'badCharacter');
export const requiredText = (max?: number) => text(max).refine(value => value.trim() !== '', 'required');
export const optionalText = (max?: number) => text(max).default('');
export const optional = <Schema extends z.ZodType>(schema: Schema) => schema.nullable().default(null);
export const flag = (initial: boolean) => z.boolean().default(initial);

export const wholeNumber = (min: number, max: number) => z.int('notWhole').min(min, 'tooSmall').max(max, 'tooLarge');
export const decimal = (decimals: number, max: number) =>
  z
    .number('notANumber')
    .min(0, 'tooSmall')
    .max(max, 'tooLarge')
    .refine(value => Number(value.toFixed(decimals)) === value, 'tooManyDecimals');

export const id = z.guid('badId').toLowerCase();
export const day = z.iso.date('badDate').refine(value => value >= '1900' && value < '2200', 'badDate');
/** Kept in UTC to the millisecond, so that instants compare as text. */
export const instant = z.iso
  .datetime({offset: true, error: 'badDate', abort: true})
  .refine(value => value >= '1900' && value < '9999', {error: 'badDate', abort: true})
  .overwrite(value => new Date(value).toISOString());

export const money = wholeNumber(0, LIMITS.amount);
export const positiveMoney = z.int('notWhole').min(1, 'notPositive').max(LIMITS.amount, 'tooLarge');
export const ratePct = decimal(4, LIMITS.ratePct);
export const termMonths = wholeNumber(1, LIMITS.termMonths);
export const weightG = decimal(3, LIMITS.weightG);
export const dayCount = wholeNumber(0, 3650);
export const photoKey = z.string().regex(/^[\w-]{1,100}$/, 'badId');

export const METHODS = ['cash', 'bank', 'card'] as const;
export const method = z.enum(METHODS, 'required');
export type Method = (typeof METHODS)[number];

export const LANGUAGES = ['en', 'hi'] as const;
export const language = z.enum(LANGUAGES, 'required');
export type Language = (typeof LANGUAGES)[number];

function isTimeZone(name: string) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', {timeZone: name}));
  } catch {
    return false;
  }
}
export const timeZone = requiredText(64).refine(isTimeZone, 'badTimeZone');
