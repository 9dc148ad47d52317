import {openText} from './openText';
import {openWorkbook} from './openWorkbook';
import {FILE_LIMITS, MEGABYTE, type FileKind, type Opened} from './sheet';

const SIGNATURES: [RegExp, FileKind][] = [
  [/^%PDF-/, 'pdf'],
  [/^(\x89PNG|\xff\xd8\xff|GIF8[79]a|RIFF.{4}WEBP|.{4}ftyp(hei|mif|avif))/s, 'picture'],
  [/^\xd0\xcf/, 'oldOffice'],
  [/^(Rar!|7z\xbc\xaf)/, 'archive'],
  [/^\{\\rtf/, 'document'],
  [/^(\xef\xbb\xbf)?\s*<(!doctype|html|table|\?xml)/i, 'webPage'],
  [/^\s*(\[\s*)?\{\s*"/, 'json'],
];

/** The sheets of a CSV file or an .xlsx workbook that hold anything. The file's contents decide, not its name. */
export function openRegister(bytes: Uint8Array): Opened {
  if (bytes.length > FILE_LIMITS.megabytes * MEGABYTE) {
    return {refusal: {code: 'tooBig', limit: FILE_LIMITS.megabytes}};
  }
  const start = String.fromCharCode(...bytes.subarray(0, 64));
  const kind = SIGNATURES.find(([signature]) => signature.test(start))?.[1];
  if (kind) {
    return {refusal: {code: 'wrongKind', kind}};
  }
  const opened = start.startsWith('PK\x03\x04') ? openWorkbook(bytes) : openText(bytes);
  if ('refusal' in opened) {
    return opened;
  }
  const sheets = opened.sheets.filter(
    ({rows, cutShort}) => cutShort || rows.some(row => row.some(cell => cell !== '')),
  );
  return sheets.length > 0 ? {sheets} : {refusal: {code: 'empty'}};
}
