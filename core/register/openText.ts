import Papa from 'papaparse';
import {findHeadingRow} from './layout';
import {FILE_LIMITS, ROWS_TO_LOAD, type Opened} from './sheet';

const SEPARATORS = [',', ';', '\t', '|'];
const OPENING_LENGTH = 50_000;

/** Title rows and decimal commas mislead a count of fields, so the separator is the one that reveals the headings. */
function separatorOf(text: string) {
  const opening = text.slice(0, OPENING_LENGTH);
  const known = SEPARATORS.map(
    delimiter =>
      findHeadingRow(Papa.parse<string[]>(opening, {delimiter, preview: FILE_LIMITS.titleRows + 1}).data).known,
  );
  const most = Math.max(...known);
  return most > 0 ? SEPARATORS[known.indexOf(most)] : undefined;
}

export function openText(bytes: Uint8Array): Opened {
  let decoded: string;
  try {
    decoded = new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    return {refusal: {code: 'notUtf8'}};
  }
  // Papa Parse takes one kind of line end, and sees a quote only straight after a separator.
  const text = decoded.replace(/\r\n?/g, '\n').replace(/([,;\t]) "(?!")/g, '$1"');
  const {data, errors, meta} = Papa.parse<string[]>(text, {
    delimiter: separatorOf(text),
    newline: '\n',
    preview: ROWS_TO_LOAD,
    fastMode: false,
  });
  // A stray quote swallows the rows after it, so none of the file can be trusted.
  const broken = errors.find(error => error.type === 'Quotes');
  if (broken) {
    return {refusal: {code: 'brokenQuotes', row: (broken.row ?? 0) + 1}};
  }
  return {sheets: [{name: '', rows: data, cutShort: meta.truncated && /[^\s,;|"]/.test(text.slice(meta.cursor))}]};
}
