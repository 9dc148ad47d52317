import {fromByteArray} from 'base64-js';
import {PermissionsAndroid, Platform} from 'react-native';
import Bluetooth from 'react-native-bluetooth-classic';
import {pause} from '@core/pause';
import type {PrinterTrouble, ThermalPrinters} from '@/services';
import {piecesOf} from '../pieces';
import {inTime} from './inTime';

const ANDROID_12 = 31;
// A cheap printer holds a few kilobytes, and a receipt drawn as an image is far larger.
const PIECE_BYTES = 1024;
const BETWEEN_PIECES_MS = 20;
// A write returns once Android has queued the bytes, and closing the socket discards that queue.
const DRAIN_MS = 2000;

async function radioTrouble(): Promise<PrinterTrouble | null> {
  const mustAsk = Number(Platform.Version) >= ANDROID_12;
  if (mustAsk && (await PermissionsAndroid.request('android.permission.BLUETOOTH_CONNECT')) !== 'granted') {
    return 'denied';
  }
  return (await Bluetooth.isBluetoothEnabled()) ? null : 'bluetoothOff';
}

/** Lists what is paired in the phone's settings, which needs neither a scan nor the location permission. */
export const classicPrinters: ThermalPrinters = {
  async list() {
    const trouble = await radioTrouble();
    if (trouble) {
      return {status: trouble};
    }
    const paired = await Bluetooth.getBondedDevices();
    return {status: 'listed', printers: paired.map(({name, address}) => ({name: name || address, address}))};
  },

  async send(address, bytes) {
    const trouble = await radioTrouble();
    if (trouble) {
      return {status: trouble};
    }
    try {
      await inTime(Bluetooth.connectToDevice(address));
      for (const piece of piecesOf(bytes, PIECE_BYTES)) {
        await inTime(Bluetooth.writeToDevice(address, fromByteArray(piece), 'base64'));
        await pause(BETWEEN_PIECES_MS);
      }
      await pause(DRAIN_MS);
      return {status: 'sent'};
    } catch {
      return {status: 'unreachable'};
    } finally {
      // A printer serves one phone at a time. This rejects if there never was a connection.
      await Promise.allSettled([Bluetooth.disconnectFromDevice(address)]);
    }
  },
};
