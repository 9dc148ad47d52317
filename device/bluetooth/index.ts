import {Platform} from 'react-native';
import {inTurn} from '@core/inTurn';
import type {ThermalPrinters} from '@/services';

// Receipt printers speak classic Bluetooth, which iOS keeps for accessories that Apple has certified; many also
// speak Low Energy. Each library is linked on one platform only, so only that one may be loaded.
const radio = async (): Promise<ThermalPrinters> =>
  Platform.OS === 'ios' ? (await import('./lowEnergy')).lowEnergyPrinters : (await import('./classic')).classicPrinters;

const takeTurn = inTurn();

export const thermalPrinters: ThermalPrinters = {
  list: async () => (await radio()).list(),
  send: (address, bytes) => takeTurn(async () => (await radio()).send(address, bytes)),
};
