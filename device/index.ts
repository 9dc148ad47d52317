import type {Services} from '@/services';
import {thermalPrinters} from './bluetooth';
import {clock} from './clock';
import {CodeScanner} from './CodeScanner';
import {startCrashReports} from './crashes';
import {cryptography} from './cryptography';
import {databases} from './databases';
import {DayPicker} from './DayPicker';
import {deviceFacts} from './deviceFacts';
import {pickFile} from './filePicker';
import {saveFile} from './fileSaver';
import {haptics} from './haptics';
import {network} from './network';
import {notifier} from './notifier';
import {otherApps} from './otherApps';
import {pdf} from './pdf';
import {photos} from './photos';
import {preferences} from './preferences';
import {secrets} from './secrets';
import {sharing} from './sharing';
import {systemPrinter} from './systemPrinter';
import {uptime} from './uptime';
import {viewCapture} from './viewCapture';

export const phoneServices: Services = {
  crashes: startCrashReports(),
  clock: {...clock, uptime},
  databases,
  secrets,
  crypto: cryptography,
  network,
  device: deviceFacts,
  preferences,
  photos,
  files: {save: saveFile, pick: pickFile},
  pdf,
  sharing,
  otherApps,
  systemPrinter,
  thermalPrinters,
  viewCapture,
  notifier,
  haptics,
  DayPicker,
  CodeScanner,
};
