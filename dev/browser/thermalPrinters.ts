import type {ThermalPrinters} from '@/services';
import type {Handset} from './handset';

const PRINTER = {name: 'Pretend printer', address: '00:11:22:33:44:55'};

export const pretendPrinters = (handset: Handset): ThermalPrinters => ({
  list: async () => ({status: 'listed', printers: [PRINTER]}),
  async send(address, bytes) {
    if (address !== PRINTER.address || !handset.state().printerOn) return {status: 'unreachable'};
    handset.record({kind: 'thermal'}, {name: 'print-job.bin', mimeType: 'application/octet-stream', bytes});
    return {status: 'sent'};
  },
});
