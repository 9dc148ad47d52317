// What is stored for searching and what is typed go through the same functions, so they meet.

/** Lower case, without Latin accents. */
export const fold = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();

const SEPARATORS = /[\s\-–_./\\#:()+,]+/g;

/** A phone or ID number without its separators. */
export const compact = (text: string) => fold(text).replace(SEPARATORS, '');

/** MAIN-00042, main 42 and Main42 are one key. */
export const numberKey = (text: string) =>
  (
    fold(text)
      .replace(SEPARATORS, ' ')
      .match(/\d+|[^\d ]+/g) ?? []
  )
    .map(part => part.replace(/^0+(?=\d)/, ''))
    .join('-');
