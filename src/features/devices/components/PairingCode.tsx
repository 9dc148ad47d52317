import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '@/lib/useFormat';
import {useRoutes} from '@/navigation/routes';
import {useDeviceNames} from '@/parts/useDeviceNames';
import {useDevices} from '@/parts/useDevices';
import {useShop} from '@/session/hooks';
import {Card, Empty, QrCode, Stack, Text} from '@/ui';
import type {OpenPairing} from '../actions';

const WATCH_MS = 3000;

/** The code and its QR, until a phone uses it or its time is up. */
export function PairingCode({code, qrText, expiresAt, branchId, earlierIds}: OpenPairing) {
  const {t} = useTranslation();
  const format = useFormat();
  const routes = useRoutes();
  const {clock} = useShop();
  const deviceName = useDeviceNames();
  const [expired, setExpired] = useState(false);
  const paired = useDevices(WATCH_MS).data?.find(
    device => device.branchId === branchId && !earlierIds.includes(device.id),
  );
  useEffect(() => {
    const timer = setTimeout(() => setExpired(true), Date.parse(expiresAt) - clock.now());
    return () => clearTimeout(timer);
  }, [clock, expiresAt]);

  if (paired) {
    return (
      <Empty
        icon="cellphone-check"
        title={t('devices.pair.done', {name: deviceName(paired.id)})}
        message={t('devices.pair.doneHint')}
        action={{label: t('common.done'), onPress: () => routes.goBack()}}
      />
    );
  }
  if (expired) {
    return <Empty icon="timer-off-outline" title={t('devices.pair.expired')} />;
  }
  return (
    <Card>
      <Stack align="center">
        <QrCode text={qrText} label={t('devices.pair.qr')} />
        <Text variant="display" align="center" selectable>
          {code.replace(/^.{5}/, '$&-')}
        </Text>
        <Text variant="small" color="muted" align="center">
          {t('devices.pair.until', {time: format.time(expiresAt)})}
        </Text>
      </Stack>
    </Card>
  );
}
