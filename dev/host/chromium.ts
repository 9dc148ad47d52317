import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome.exe'];
const MAC_APPS = ['Chromium', 'Google Chrome'].map(name => `/Applications/${name}.app/Contents/MacOS/${name}`);

export const placesOnPath = (program: string) =>
  (process.env.PATH ?? '').split(delimiter).map((folder: string) => join(folder, program));

export function findChromium(): string {
  const {CHROMIUM_PATH} = process.env;
  const found = (CHROMIUM_PATH ? [CHROMIUM_PATH] : [...NAMES.flatMap(placesOnPath), ...MAC_APPS]).find(existsSync);
  if (!found) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its program file.');
  return found;
}
