import {Platform} from 'react-native';
import Print from 'react-native-print';
import type {SystemPrinter} from '@/services';
import {writeScratchFile} from './scratch';

export const systemPrinter: SystemPrinter = {
  async print({name, bytes}) {
    const file = await writeScratchFile(name, [bytes]);
    // A bare path, since Android would try to download a file:// address.
    const job: unknown = await Print.print({filePath: file.path, jobName: file.name}).finally(file.remove);
    // Android gives the job's name after a cancel too.
    return Platform.OS === 'android' ? 'unconfirmed' : job ? 'printed' : 'cancelled';
  },
};
