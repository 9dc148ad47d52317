import type {ThermalPrinters} from '@/services';
import {printSlips} from '../thermalPaper';
import type {Handset} from './handset';

const PRINTER = {name: 'Pretend printer', address: '00:11:22:33:44:55'};

export const pretendPrinters = (handset: Handset): ThermalPrinters => ({
  list: async () => ({status: 'listed', printers: [PRINTER]}),
  async send(address, job) {
    if (address !== PRINTER.address || !handset.state().printerOn) {
      return {status: 'unreachable'};
    }
    const {default: UPNG} = await import('@pdf-lib/upng');
    for (const {rgba, width, height} of printSlips(job)) {
      const bytes = new Uint8Array(UPNG.encode([new Uint8Array(rgba).buffer], width, height, 0));
      handset.record({kind: 'thermal'}, {name: 'slip.png', mimeType: 'image/png', bytes});
    }
    return {status: 'sent'};
  },
});
