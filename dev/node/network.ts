import {AxiosError, getAdapter, type AxiosAdapter} from 'axios';
import type {Network} from '@/services';

export interface SwitchableNetwork extends Network {
  /** False is airplane mode: no request leaves, and no reply that is on its way arrives. */
  setConnected(connected: boolean): void;
}

const http = getAdapter('http');

/** Talks straight to the address, whatever proxy the environment names. */
export const httpAdapter: AxiosAdapter = config => http({...config, proxy: false, maxRedirects: 0});

export function switchableNetwork(builtInAddress: string | null, adapter: AxiosAdapter): SwitchableNetwork {
  const listeners = new Set<(connected: boolean) => void>();
  let connected = true;

  return {
    builtInAddress,
    allows: () => true,
    async adapter(config) {
      const reply = connected ? await adapter(config) : null;
      if (!reply || !connected) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      return reply;
    },
    watch(listener) {
      listeners.add(listener);
      listener(connected);
      return () => listeners.delete(listener);
    },
    setConnected(next) {
      connected = next;
      listeners.forEach(listener => listener(next));
    },
  };
}
