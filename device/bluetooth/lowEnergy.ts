import Ble, {BleState, type Characteristic} from 'react-native-ble-manager';
import {pause} from '@core/pause';
import type {PrinterTrouble, ThermalPrinters} from '@/services';
import {piecesOf} from '../pieces';
import {inTime} from './inTime';

const SCAN_MS = 4000;
const STATE_POLL_MS = 100;

/** No standard names a service for printing. These are the serial services of the common printer radios. */
const PRINT_SERVICES = [
  '18f0',
  'e7810a71-73ae-499d-8c15-faa9aef0c3f2',
  '49535343-fe7d-4ae5-8fa9-9fafd205e455',
  'ff00',
  'ffe0',
];

// Only acknowledged writes are used, because they let the printer set the pace.
const takesPrintData = ({service, properties}: Characteristic) =>
  PRINT_SERVICES.includes(service.toLowerCase()) && properties.Write !== undefined;

async function radioTrouble(): Promise<PrinterTrouble | null> {
  // Starting is what makes iOS ask for permission, so it waits until a printer is wanted.
  if (!(await Ble.isStarted())) {
    await Ble.start({showAlert: false});
  }
  let state = await Ble.checkState();
  // The state is unknown until the user has answered.
  while (state === BleState.Unknown) {
    await pause(STATE_POLL_MS);
    state = await Ble.checkState();
  }
  if (state === BleState.Unauthorized) {
    return 'denied';
  }
  return state === BleState.On ? null : 'bluetoothOff';
}

export const lowEnergyPrinters: ThermalPrinters = {
  async list() {
    const trouble = await radioTrouble();
    if (trouble) {
      return {status: trouble};
    }
    // Unfiltered, since many printers advertise only their name.
    await Ble.scan({serviceUUIDs: []});
    await pause(SCAN_MS);
    await Ble.stopScan();
    const nearestFirst = (await Ble.getDiscoveredPeripherals()).sort((a, b) => b.rssi - a.rssi);
    return {status: 'listed', printers: nearestFirst.flatMap(({id, name}) => (name ? [{name, address: id}] : []))};
  },

  async send(address, bytes) {
    const trouble = await radioTrouble();
    if (trouble) {
      return {status: trouble};
    }
    try {
      await inTime(Ble.connect(address));
      const inlet = (await inTime(Ble.retrieveServices(address))).characteristics?.find(takesPrintData);
      if (!inlet) {
        return {status: 'unreachable'};
      }
      // This is the size of one packet. The limit for acknowledged writes is larger, but few printers honour it.
      const packetBytes = await Ble.getMaximumWriteValueLengthForWithoutResponse(address);
      // The library could split the bytes itself, but it then writes each packet to the system's log.
      for (const piece of piecesOf(bytes, packetBytes)) {
        await inTime(Ble.write(address, inlet.service, inlet.characteristic, Array.from(piece), packetBytes));
      }
      return {status: 'sent'};
    } catch {
      return {status: 'unreachable'};
    } finally {
      // Also withdraws an attempt to connect, which iOS would keep up for ever.
      await Promise.allSettled([inTime(Ble.disconnect(address))]);
    }
  },
};
