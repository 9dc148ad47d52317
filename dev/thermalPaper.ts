// A pretend ESC/POS printer: it turns the bytes that it is sent into the slips that a real one would print.
// It knows only the commands for pictures, so any text or stray command in a job is an error.
import type {Bitmap} from '@/documents/escpos';

const LINE_DOTS = 30;

function slipOf(rows: Uint8Array[]): Bitmap {
  const width = 8 * rows.reduce((widest, row) => Math.max(widest, row.length), 1);
  const rgba = new Uint8ClampedArray(width * rows.length * 4).fill(255);
  rows.forEach((row, y) =>
    row.forEach((eight, column) =>
      [...eight.toString(2).padStart(8, '0')].forEach((dot, x) => {
        const at = (y * width + column * 8 + x) * 4;
        rgba.fill(dot === '1' ? 0 : 255, at, at + 3);
      }),
    ),
  );
  return {width, height: rows.length, rgba};
}

/** One picture for each piece of paper that the job cuts off. */
export function printSlips(job: Uint8Array): Bitmap[] {
  const numbers = new DataView(job.buffer, job.byteOffset, job.byteLength);
  const slips: Bitmap[] = [];
  let rows: Uint8Array[] = [];
  let at = 0;
  const startsWith = (...command: number[]) => command.every((byte, offset) => job[at + offset] === byte);

  while (at < job.length) {
    if (startsWith(0x1b, 0x40)) {
      at += 2;
    } else if (startsWith(0x1d, 0x76, 0x30, 0)) {
      const [rowBytes, rowCount] = [numbers.getUint16(at + 4, true), numbers.getUint16(at + 6, true)];
      at += 8;
      for (let row = 0; row < rowCount; row++, at += rowBytes) {
        rows.push(job.subarray(at, at + rowBytes));
      }
    } else if (startsWith(0x1b, 0x64)) {
      rows.push(...Array.from({length: numbers.getUint8(at + 2) * LINE_DOTS}, () => new Uint8Array()));
      at += 3;
    } else if (startsWith(0x1d, 0x56, 1)) {
      slips.push(slipOf(rows));
      rows = [];
      at += 3;
    } else {
      throw new Error(`The printer was sent something other than a picture, at byte ${at}.`);
    }
  }
  if (at > job.length || rows.length > 0) {
    throw new Error('The print job ends before its cut.');
  }
  return slips;
}
