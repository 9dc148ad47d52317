import {useTranslation} from 'react-i18next';
import {useFormat} from '@/lib/useFormat';
import type {ScreenProps} from '@/navigation/routes';
import {useAccess, useAttempt, useCounter, useShop, useStoreQuery, useSyncStatus} from '@/session/hooks';
import {attentionCount} from '@/store';
import type {Access, SyncStatus} from '@/sync';
import {
  Breakdown,
  Card,
  Icon,
  Inline,
  Meter,
  Notice,
  Page,
  Pill,
  Row,
  RowGroup,
  Section,
  Stack,
  Text,
  toast,
} from '@/ui';
import {clockErrorText} from '../clockErrorText';
import {DeviceTimes} from '../components/DeviceTimes';
import {WaitingList} from '../components/WaitingList';

const LOOKS = {
  signedOut: {name: 'account-alert-outline', color: 'warning'},
  offline: {name: 'cloud-off-outline', color: 'warning'},
  downloading: {name: 'cloud-download-outline', color: 'info'},
  sending: {name: 'cloud-upload-outline', color: 'info'},
  refused: {name: 'cloud-alert-outline', color: 'danger'},
  upToDate: {name: 'cloud-check-outline', color: 'success'},
} as const;

function stateOf(status: SyncStatus, access: Access): keyof typeof LOOKS {
  return (
    (access !== 'signedIn' && 'signedOut') ||
    (status.connection === 'offline' && 'offline') ||
    (status.download && 'downloading') ||
    (status.waiting + status.photosWaiting > 0 && 'sending') ||
    (status.refused > 0 ? 'refused' : 'upToDate')
  );
}

export function SyncScreen({navigation}: ScreenProps<'Sync'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const {sync, identity, services} = useShop();
  const {visibleBranchIds, may} = useCounter();
  const status = useSyncStatus();
  const {download, lastSyncedAt, clockErrorMs} = status;
  const state = stateOf(status, useAccess().access);
  const concerns = useStoreQuery(attentionCount, {branchIds: visibleBranchIds, oversees: may('oversee')}).data;
  const syncNow = useAttempt<void, void>(sync.syncNow, {onDone: () => toast.success(t('sync.synced'))});

  return (
    <Page
      root
      title={t('sync.title')}
      action={{label: t('sync.syncNow'), icon: 'sync', busy: syncNow.busy, onPress: () => syncNow.run()}}>
      <Card>
        <Inline gap="lg">
          <Icon size={40} {...LOOKS[state]} />
          <Stack grow gap="xs">
            <Text role="heading" variant="title">
              {t(`sync.state.${state}`)}
            </Text>
            <Text variant="small" color="muted">
              {lastSyncedAt === null ? t('sync.never') : t('sync.syncedAt', {time: format.dayAndTime(lastSyncedAt)})}
            </Text>
          </Stack>
        </Inline>
        <Text color="muted">{t(`sync.hint.${state}`)}</Text>
        {download && (
          <Stack gap="xs">
            <Meter label={t('sync.state.downloading')} part={download.done} whole={download.total} />
            <Text variant="small" color="muted" tabular>
              {t('sync.downloaded', {done: format.count(download.done), total: format.count(download.total)})}
            </Text>
          </Stack>
        )}
      </Card>
      {clockErrorMs !== 0 && (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          title={t('sync.clock.here', {error: clockErrorText(clockErrorMs)})}
          message={t('sync.clock.hint')}
        />
      )}
      <RowGroup>
        <Row
          chevron
          icon="alert-circle-outline"
          title={t('sync.attention.title')}
          subtitle={concerns === 0 ? t('sync.attention.none') : undefined}
          trailing={concerns ? <Pill tone="warning" label={format.count(concerns)} /> : undefined}
          onPress={() => navigation.navigate('NeedsAttention')}
        />
      </RowGroup>
      {status.waiting + status.photosWaiting > 0 && <WaitingList />}
      {identity.kind === 'owner' && may('manageDevices') && <DeviceTimes />}
      <Section title={t('sync.phone.title')}>
        <Card>
          <Breakdown
            lines={[
              {label: t('sync.phone.kind'), value: t(`sync.phone.${identity.kind}`)},
              {label: t('sync.phone.suffix'), note: t('sync.phone.suffixHint'), value: identity.deviceSuffix},
              {label: t('sync.phone.version'), value: services.device.appVersion},
              {label: t('sync.phone.server'), note: identity.address, value: ''},
            ]}
          />
        </Card>
      </Section>
    </Page>
  );
}
