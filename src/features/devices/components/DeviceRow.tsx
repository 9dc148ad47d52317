import {useTranslation} from 'react-i18next';
import type {DeviceList} from '@core/protocol';
import {nameIn} from '@/lib/nameIn';
import {useFormat} from '@/lib/useFormat';
import {useCounter} from '@/session/hooks';
import {Button, Pill, Row} from '@/ui';

export function DeviceRow({device, onRevoke}: {device: DeviceList['devices'][number]; onRevoke?(): void}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {branches, shift} = useCounter();
  const isThis = device.id === shift.shop.identity.deviceId;
  const name = t('devices.named', {name: device.name || t('devices.unnamed'), suffix: device.suffix});
  const branch = nameIn(branches, device.branchId) ?? '';
  const holds = device.kind === 'owner' ? t('devices.ownerPhone') : t('devices.counterPhone', {branch});
  const synced = device.lastSyncedAt
    ? t('devices.syncedAt', {time: format.dayAndTime(device.lastSyncedAt)})
    : t('sync.never');
  const state = device.revokedAt ? t('devices.revokedAt', {time: format.dayAndTime(device.revokedAt)}) : synced;

  return (
    <Row
      icon={device.kind === 'owner' ? 'cellphone-key' : 'cellphone'}
      title={name}
      subtitle={`${holds}\n${state}`}
      color={device.revokedAt ? 'muted' : 'text'}
      trailing={isThis && <Pill label={t('devices.thisPhone')} tone="success" />}
      actions={
        !isThis &&
        onRevoke && (
          <Button
            variant="plainDanger"
            label={t('devices.revoke')}
            spokenLabel={t('devices.revokeNamed', {name})}
            onPress={onRevoke}
          />
        )
      }
    />
  );
}
