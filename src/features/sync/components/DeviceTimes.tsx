import {useTranslation} from 'react-i18next';
import {nameIn} from '@/lib/nameIn';
import {useFormat} from '@/lib/useFormat';
import {devicesFailure, useDevices} from '@/parts/useDevices';
import {useCounter, useShop} from '@/session/hooks';
import {Loaded, Pill, Row, RowGroup, Section} from '@/ui';

const QUIET_MS = 24 * 3_600_000;

export function DeviceTimes() {
  const {t} = useTranslation();
  const format = useFormat();
  const {identity, clock} = useShop();
  const {branches} = useCounter();
  const {data, error, isError, refetch} = useDevices();
  const others = data?.filter(device => device.revokedAt === null && device.id !== identity.deviceId);
  return (
    <Section title={t('sync.devices.title')}>
      <Loaded
        query={{data: others, isError: isError && !others, refetch}}
        failure={devicesFailure(error)}
        empty={{icon: 'cellphone', title: t('sync.devices.none')}}>
        {devices => (
          <RowGroup>
            {devices.map(({id, name, suffix, branchId, lastSyncedAt}) => {
              const place = nameIn(branches, branchId) ?? t('sync.devices.allBranches');
              const when = lastSyncedAt ? t('sync.syncedAt', {time: format.dayAndTime(lastSyncedAt)}) : t('sync.never');
              const quiet = lastSyncedAt !== null && clock.now() - Date.parse(lastSyncedAt) > QUIET_MS;
              return (
                <Row
                  key={id}
                  icon="cellphone"
                  title={`${name} (${suffix})`}
                  subtitle={`${place}\n${when}`}
                  trailing={quiet && !isError && <Pill tone="warning" label={t('sync.devices.quiet')} />}
                />
              );
            })}
          </RowGroup>
        )}
      </Loaded>
    </Section>
  );
}
