import axios, {AxiosError} from 'axios';
import type {Network} from '@/services';
import type {Handset} from './handset';

const send = axios.getAdapter('xhr');

export const browserNetwork = (handset: Handset): Network => ({
  builtInAddress: `${location.origin}/api`,
  allows: address => /^https?:\/\//i.test(address),

  async adapter(config) {
    const noSignal = () => new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (handset.state().airplaneMode) throw noSignal();

    const radio = new AbortController();
    const stopWatching = handset.watch('airplaneMode', () => radio.abort());
    const signals = config.signal instanceof AbortSignal ? [radio.signal, config.signal] : [radio.signal];
    try {
      return {...(await send({...config, signal: AbortSignal.any(signals)})), config};
    } catch (error) {
      throw radio.signal.aborted ? noSignal() : error;
    } finally {
      stopWatching();
    }
  },

  watch(listener) {
    listener(!handset.state().airplaneMode);
    return handset.watch('airplaneMode', airplaneMode => listener(!airplaneMode));
  },
});
