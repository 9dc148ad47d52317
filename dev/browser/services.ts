import type {Services} from '@/services';
import {version} from '../../package.json';
import {browserClock} from './clock';
import {pretendScanner} from './codeScanner';
import {browserCrypto} from './crypto';
import {withinStorageOf, type BrowserDatabases} from './databases';
import {DayPicker} from './DayPicker';
import {devProcess} from './devProcess';
import {browserFiles} from './files';
import type {Handset} from './handset';
import {browserNetwork} from './network';
import {recordingNotifier} from './notifier';
import {recordingApps} from './otherApps';
import {browserPhotos} from './photos';
import {textStorage} from './storage';
import {pretendPrinters} from './thermalPrinters';
import {browserViewCapture} from './viewCapture';

interface PretendPhone {
  name: string;
  storage: string;
  handset: Handset;
  databases: BrowserDatabases;
}

export function browserServices({name, storage, handset, databases}: PretendPhone): Services {
  const clock = browserClock(handset);
  return {
    ...recordingApps(handset),
    clock,
    databases: withinStorageOf(handset, databases),
    secrets: textStorage(`${storage}.secrets`),
    preferences: textStorage(`${storage}.preferences`),
    crypto: browserCrypto(`${storage}.sealKey`),
    network: browserNetwork(handset),
    device: {name: async () => `Browser phone (${name})`, suffixSeed: async () => storage, appVersion: version},
    photos: browserPhotos(handset),
    files: browserFiles(handset),
    // A phone makes its PDFs itself, so this works in airplane mode too.
    pdf: {render: devProcess.printPdf},
    thermalPrinters: pretendPrinters(handset),
    viewCapture: browserViewCapture,
    notifier: recordingNotifier(handset, clock),
    // A browser has nothing to buzz.
    haptics: {success() {}, failure() {}},
    DayPicker,
    CodeScanner: pretendScanner(handset, databases),
  };
}
