import NetInfo from '@react-native-community/netinfo';
import {getAdapter} from 'axios';
import type {Network} from '@/services';

// NetInfo would poll Google to see whether the internet answers. Sync finds out whether our own server does.
NetInfo.configure({reachabilityShouldRun: () => false});

const ALLOWED_ADDRESS = __DEV__ ? /^https?:\/\//i : /^https:\/\//i;

const request = getAdapter('xhr');

export const network: Network = {
  builtInAddress: process.env.EXPO_PUBLIC_SERVER_URL || null,
  allows: address => ALLOWED_ADDRESS.test(address),

  adapter(config) {
    // Keeps records and photos out of Android's unencrypted HTTP cache. AppDelegate turns off that of iOS.
    config.headers.set('Cache-Control', 'no-store');
    return request(config);
  },

  // Null means not yet known, which is worth a try.
  watch: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
