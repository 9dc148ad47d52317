// What is stored for searching and what is typed go through the same functions, so they meet.

/** Lower case, without Latin accents. */
export const fold = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();

const SEPARATING = '\\s\\-–_./\\\\#:()+,';
const SEPARATORS = new RegExp(`[${SEPARATING}]+`, 'g');
/** Runs of digits without their leading zeros, and runs of letters. */
const NUMBER_PARTS = new RegExp(`[1-9][0-9]*|0(?![0-9])|[^0-9${SEPARATING}]+`, 'g');

/** A phone or ID number without its separators. */
export const compact = (text: string) => fold(text).replace(SEPARATORS, '');

/** MAIN-00042, main 42 and Main42 are one key. */
export const numberKey = (text: string) => fold(text).match(NUMBER_PARTS)?.join('-') ?? '';
