import {Platform} from 'react-native';
import type {ThermalPrinters} from '@/services';
import {oneAtATime} from '../oneAtATime';

// Receipt printers speak classic Bluetooth, which iOS keeps for accessories that Apple has certified; many also
// speak Low Energy. Each library is linked on one platform only, so only that one may be loaded.
const radio = async (): Promise<ThermalPrinters> =>
  Platform.OS === 'ios' ? (await import('./lowEnergy')).lowEnergyPrinters : (await import('./classic')).classicPrinters;

export const thermalPrinters: ThermalPrinters = {
  list: async () => (await radio()).list(),
  send: oneAtATime(async (address: string, bytes: Uint8Array) => (await radio()).send(address, bytes)),
};
