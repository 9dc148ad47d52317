// What a phone hands to other apps is recorded, and the dev page shows it.
import type {CrashReporter, OtherApps, Sharing, SystemPrinter} from '@/services';
import type {Handset} from './handset';

export function recordingApps(handset: Handset) {
  const record = async (...output: Parameters<Handset['record']>) => {
    handset.record(...output);
  };
  const sharing: Sharing = {
    text: text => record({kind: 'shared', text}).then(() => true),
    file: file => record({kind: 'shared'}, file).then(() => true),
  };
  const otherApps: OtherApps = {
    call: to => record({kind: 'call', to}),
    sms: (to, text) => record({kind: 'sms', to, text}),
    whatsApp: (to, text) => record({kind: 'whatsApp', to, text}),
    settings: () => record({kind: 'settings'}),
  };
  const systemPrinter: SystemPrinter = {
    async print(pdf) {
      const {printCancelled, printDialogSilent} = handset.state();
      if (!printCancelled) {
        handset.record({kind: 'printed'}, pdf);
      }
      return printDialogSilent ? 'unconfirmed' : printCancelled ? 'cancelled' : 'printed';
    },
  };
  const crashes: CrashReporter = {record: error => handset.record({kind: 'crash', text: error.stack ?? String(error)})};
  return {sharing, otherApps, systemPrinter, crashes};
}
