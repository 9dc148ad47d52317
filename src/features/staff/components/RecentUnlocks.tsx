import {useTranslation} from 'react-i18next';
import {useFormat} from '@/lib/useFormat';
import {useDeviceNames} from '@/parts/useDeviceNames';
import {useStoreQuery} from '@/session/hooks';
import {Loaded, Pill, Row, RowGroup, Section} from '@/ui';
import {recentUnlocks} from '../queries';

export function RecentUnlocks({staffId}: {staffId: string}) {
  const {t} = useTranslation();
  const format = useFormat();
  const deviceName = useDeviceNames();
  return (
    <Section title={t('staff.unlocks.title')}>
      <Loaded query={useStoreQuery(recentUnlocks, staffId)}>
        {unlocks => (
          <RowGroup>
            {unlocks.length === 0 && <Row icon="lock-outline" color="muted" title={t('staff.unlocks.none')} />}
            {unlocks.map(({id, updatedAt, deviceId, fields: {kind}}) => (
              <Row
                key={id}
                icon={kind === 'unlock' ? 'lock-open-variant-outline' : 'lock-alert-outline'}
                title={format.dayAndTime(updatedAt)}
                subtitle={deviceName(deviceId)}
                trailing={kind === 'pinLockout' && <Pill label={t('staff.unlocks.lockedOut')} tone="danger" />}
              />
            ))}
          </RowGroup>
        )}
      </Loaded>
    </Section>
  );
}
