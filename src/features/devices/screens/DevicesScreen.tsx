import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/navigation/routes';
import {useDeviceNames} from '@/parts/useDeviceNames';
import {devicesFailure, useDevices} from '@/parts/useDevices';
import {useAction} from '@/session/hooks';
import {Confirmation, Loaded, Notice, Page, RowGroup, Section, Text, toast} from '@/ui';
import {revokeDevice} from '../actions';
import {DeviceRow} from '../components/DeviceRow';

export function DevicesScreen({navigation}: ScreenProps<'Devices'>) {
  const {t} = useTranslation();
  const list = useDevices();
  const deviceName = useDeviceNames();
  const [askedId, setAskedId] = useState<string | null>(null);
  const revoke = useAction(revokeDevice, {
    onDone() {
      toast.success(t('devices.revoked'));
      setAskedId(null);
      void list.refetch();
    },
  });
  const revoked = list.data?.filter(device => device.revokedAt !== null).reverse() ?? [];

  return (
    <Page
      title={t('devices.title')}
      action={{label: t('devices.pair.title'), icon: 'qrcode', onPress: () => navigation.navigate('PairDevice')}}>
      <Loaded query={list} failure={devicesFailure(list.error)}>
        {devices => (
          <>
            {list.isError && (
              <Notice
                tone="warning"
                message={t('devices.kept')}
                actions={[{label: t('common.retry'), onPress: () => list.refetch()}]}
              />
            )}
            <RowGroup>
              {devices
                .filter(device => device.revokedAt === null)
                .map(device => (
                  <DeviceRow key={device.id} device={device} onRevoke={() => setAskedId(device.id)} />
                ))}
            </RowGroup>
            <Text variant="small" color="muted">
              {t('devices.kindsHint')}
            </Text>
          </>
        )}
      </Loaded>
      {revoked.length > 0 && (
        <Section title={t('devices.revokedOnes')}>
          <RowGroup>
            {revoked.map(device => (
              <DeviceRow key={device.id} device={device} />
            ))}
          </RowGroup>
        </Section>
      )}
      {askedId && (
        <Confirmation
          danger
          title={t('devices.revokeTitle', {name: deviceName(askedId)})}
          message={t('devices.revokeHint')}
          confirmLabel={t('devices.revoke')}
          busy={revoke.busy}
          onConfirm={() => revoke.run({id: askedId, name: deviceName(askedId)})}
          onClose={() => setAskedId(null)}
        />
      )}
    </Page>
  );
}
