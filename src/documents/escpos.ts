// Everything reaches a thermal printer as dots. So any script prints, and no text can be taken for a command.
import UPNG from '@pdf-lib/upng';

const ESC = 0x1b;
const GS = 0x1d;
const RESET = [ESC, 0x40];
const RASTER = [GS, 0x76, 0x30, 0];
const FEED_PAST_BLADE = [ESC, 0x64, 4];
/** A printer without a cutter ignores it. */
const PARTIAL_CUT = [GS, 0x56, 1];

/** Cheap printers hold about 4 KB, and garble a picture that is larger. */
const BAND_ROWS = 48;
/** Above mid-grey, so that the soft edges of thin letters print. */
const BURN_BELOW = 160;

export interface Bitmap {
  width: number;
  height: number;
  rgba: Uint8Array | Uint8ClampedArray;
}

export function readPng(png: Uint8Array): Bitmap {
  const image = UPNG.decode(new Uint8Array(png).buffer);
  return {width: image.width, height: image.height, rgba: new Uint8Array(UPNG.toRGBA8(image)[0] ?? new ArrayBuffer(0))};
}

function isDark({rgba}: Bitmap, pixel: number) {
  const at = pixel * 4;
  const light = 0.299 * (rgba[at] ?? 0) + 0.587 * (rgba[at + 1] ?? 0) + 0.114 * (rgba[at + 2] ?? 0);
  const onWhite = 255 - ((255 - light) * (rgba[at + 3] ?? 0)) / 255;
  return onWhite < BURN_BELOW;
}

const twoBytes = (value: number) => [value % 256, Math.floor(value / 256)];

function joined(parts: readonly ArrayLike<number>[]) {
  const whole = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}

/** A picture as raster commands, one bit to the dot. */
export function rasterOf(bitmap: Bitmap) {
  const {width, height} = bitmap;
  const rowBytes = Math.ceil(width / 8);
  const parts: ArrayLike<number>[] = [];
  for (let top = 0; top < height; top += BAND_ROWS) {
    const rows = Math.min(BAND_ROWS, height - top);
    const dots = new Uint8Array(rowBytes * rows);
    for (let at = 0; at < dots.length; at++) {
      const rowStart = (top + Math.floor(at / rowBytes)) * width;
      const left = (at % rowBytes) * 8;
      let eight = 0;
      for (let x = left; x < left + 8; x++) {
        eight = eight * 2 + (x < width && isDark(bitmap, rowStart + x) ? 1 : 0);
      }
      dots[at] = eight;
    }
    parts.push([...RASTER, ...twoBytes(rowBytes), ...twoBytes(rows)], dots);
  }
  return joined(parts);
}

/** One job for the printer. Each slip is the rasters of its strips, and is cut off at its end. */
export function printJob(slips: readonly Uint8Array[][]) {
  return joined([RESET, ...slips.flatMap(strips => [...strips, FEED_PAST_BLADE, PARTIAL_CUT])]);
}
