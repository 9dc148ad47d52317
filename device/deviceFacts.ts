import {getModel, getUniqueId, getVersion} from 'react-native-device-info';
import type {DeviceFacts} from '@/services';

export const deviceFacts: DeviceFacts = {
  // The name that its user gave the phone needs an entitlement on iOS, and is often a person's.
  name: async () => getModel(),
  suffixSeed: getUniqueId,
  appVersion: getVersion(),
};
