import {useTranslation} from 'react-i18next';
import type {Permission} from '@core/records';
import {useCounter, useShop} from '@/session/hooks';
import {Notice} from '@/ui';

/** Settings, branches, staff and devices change only on an owner's phone, whoever has unlocked it. */
export function useMayManage(permission: Permission) {
  const {may, shift} = useCounter();
  return may(permission) && shift.shop.identity.kind === 'owner';
}

export function OwnerDeviceNotice() {
  const {t} = useTranslation();
  return useShop().identity.kind === 'counter' && <Notice icon="cellphone-lock" message={t('devices.counterOnly')} />;
}
