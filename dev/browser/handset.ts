// The hardware of one pretend phone: its switches, and all that has left it. The stand-ins read and write this,
// and the dev page and the tests reach it as `window.handset`.
import type {FileContent, Reminder, Unsubscribe} from '@/services';

export interface Switches {
  airplaneMode: boolean;
  cameraAllowed: boolean;
  notificationsAllowed: boolean;
  printerOn: boolean;
  printCancelled: boolean;
  printDialogSilent: boolean;
  storageFull: boolean;
}

export interface Output {
  id: number;
  kind: 'saved' | 'shared' | 'printed' | 'thermal' | 'sms' | 'whatsApp' | 'call' | 'settings' | 'crash';
  to?: string;
  text?: string;
  file?: {name: string; mimeType: string; url: string};
}

/** The part that survives a reload. */
interface Kept extends Switches {
  notificationsAsked: boolean;
  /** How far this phone's clock is from the true time, in milliseconds. */
  clockError: number;
  scheduled: Reminder[];
  shown: Reminder[];
}

export interface HandsetState extends Kept {
  clockLead: number;
  /** How many notifications have been tapped. */
  taps: number;
  /** Set while the app shows the scanner. */
  scan: ((code: string) => void) | null;
  /** What the QR codes on the shop's newest tickets hold. */
  ticketCodes: string[];
  /** Newest first. */
  outputs: Output[];
}

export interface Handset {
  state(): HandsetState;
  set(change: Partial<HandsetState>): void;
  subscribe(listener: () => void): Unsubscribe;
  /** Calls back when that one value changes. */
  watch<Key extends keyof HandsetState>(key: Key, listener: (value: HandsetState[Key]) => void): Unsubscribe;
  record(output: Omit<Output, 'id' | 'file'>, file?: FileContent): Output;
  tapNotification(id: string): void;
}

declare global {
  interface Window {
    handset?: Handset;
  }
}

const NEW_PHONE: Kept = {
  airplaneMode: false,
  cameraAllowed: true,
  notificationsAllowed: true,
  printerOn: true,
  printCancelled: false,
  printDialogSilent: false,
  storageFull: false,
  notificationsAsked: false,
  clockError: 0,
  scheduled: [],
  shown: [],
};

const linkTo = ({name, mimeType, bytes}: FileContent) => ({
  name,
  mimeType,
  url: URL.createObjectURL(new Blob([bytes.slice()], {type: mimeType})),
});

export function createHandset(storageKey: string, clockLead: number): Handset {
  const listeners = new Set<() => void>();
  const kept: Partial<Kept> = JSON.parse(localStorage.getItem(storageKey) ?? '{}');
  let state: HandsetState = {...NEW_PHONE, ...kept, clockLead, taps: 0, scan: null, ticketCodes: [], outputs: []};

  const handset: Handset = {
    state: () => state,
    set(change) {
      state = {...state, ...change};
      const toKeep = Object.entries(state).filter(([key]) => key in NEW_PHONE);
      localStorage.setItem(storageKey, JSON.stringify(Object.fromEntries(toKeep)));
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    watch(key, listener) {
      let last = state[key];
      return handset.subscribe(() => {
        if (state[key] === last) return;
        last = state[key];
        listener(last);
      });
    },
    record(facts, file) {
      const output = {...facts, id: state.outputs.length, file: file && linkTo(file)};
      handset.set({outputs: [output, ...state.outputs]});
      return output;
    },
    tapNotification: id => handset.set({shown: state.shown.filter(shown => shown.id !== id), taps: state.taps + 1}),
  };
  return handset;
}
