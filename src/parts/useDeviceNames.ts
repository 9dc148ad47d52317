import {useTranslation} from 'react-i18next';
import {useShop} from '@/session/hooks';
import {useDevices} from './useDevices';

/** Names the phone that wrote a record. Only an owner's phone knows the others by name. */
export function useDeviceNames() {
  const {t} = useTranslation();
  const {identity} = useShop();
  const devices = useDevices().data;
  return (deviceId: string | undefined) => {
    const device = devices?.find(({id}) => id === deviceId);
    if (deviceId === identity.deviceId) {
      return t('devices.thisPhone');
    }
    if (device) {
      return t('devices.named', {name: device.name || t('devices.unnamed'), suffix: device.suffix});
    }
    return deviceId ? t('devices.another', {mark: deviceId.slice(0, 4)}) : t('devices.server');
  };
}
