import {strFromU8, strToU8} from 'fflate';
import qrcode from 'qrcode-generator';

/** Scanners need a blank border around the code. */
const QUIET_MODULES = 3;

function encode(text: string) {
  const code = qrcode(0, 'M');
  // The library reads one byte per character, so it is handed the UTF-8 bytes as Latin-1.
  code.addData(strFromU8(strToU8(text), true));
  code.make();

  const count = code.getModuleCount();
  let path = '';
  for (let row = 0; row < count; row++) {
    for (let column = 0; column < count; column++) {
      path += code.isDark(row, column) ? `M${column + QUIET_MODULES} ${row + QUIET_MODULES}h1v1h-1z` : '';
    }
  }
  return {side: count + 2 * QUIET_MODULES, path};
}

let last: {text: string; shape: ReturnType<typeof encode>} | undefined;

/** A QR code as one SVG path in a square of `side` modules. The last one is kept, since choosing its mask is slow. */
export function qrShape(text: string) {
  if (last?.text !== text) {
    last = {text, shape: encode(text)};
  }
  return last.shape;
}
