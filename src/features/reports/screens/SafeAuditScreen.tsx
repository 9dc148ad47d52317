import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '@/lib/useFormat';
import type {ScreenProps} from '@/navigation/routes';
import {useAction, useCounter, useStoreQuery} from '@/session/hooks';
import {Breakdown, Confirmation, LoadFailure, Meter, Page, Segments, Stack} from '@/ui';
import {PacketList, PastAudits} from '../components/AuditLists';
import {PacketScanner} from '../components/PacketScanner';
import {finishAudit, restartAudit} from '../safe/actions';
import {auditProgress} from '../safe/queries';

const VIEWS = ['scan', 'tick', 'past'] as const;

export function SafeAuditScreen({navigation}: ScreenProps<'SafeAudit'>) {
  const {t} = useTranslation();
  const {count} = useFormat();
  const [view, setView] = useState<(typeof VIEWS)[number]>('scan');
  const [asking, setAsking] = useState<'finish' | 'restart' | null>(null);
  const progress = useStoreQuery(auditProgress, useCounter().branch.id);
  const {expected = 0, found = 0, strays = []} = progress.data ?? {};
  const begun = found + strays.length > 0;
  const tally = t('books.safe.progress', {found: count(found), expected: count(expected)});

  const restart = useAction<void, void>(restartAudit, {onDone: () => setAsking(null)});
  const finish = useAction<void, string>(finishAudit, {
    onDone(auditId) {
      setAsking(null);
      setView('past');
      navigation.navigate('SafeAuditReport', {auditId});
    },
  });

  return (
    <Page
      title={t('books.safe.title')}
      subtitle={progress.data && tally}
      scroll={view === 'scan'}
      menu={[begun && {label: t('common.startAfresh'), icon: 'restart', onPress: () => setAsking('restart')}]}
      action={
        begun && view !== 'past' && {label: t('books.safe.finish'), icon: 'check', onPress: () => setAsking('finish')}
      }
      top={
        <Stack>
          <Meter label={tally} part={found} whole={expected} />
          <Segments
            label={t('books.safe.title')}
            options={VIEWS.map(value => ({value, label: t(`books.safe.view.${value}`)}))}
            value={view}
            onChange={setView}
          />
        </Stack>
      }>
      {progress.isError && <LoadFailure onRetry={progress.refetch} />}
      {view === 'scan' && <PacketScanner strays={strays} />}
      {view === 'tick' && <PacketList />}
      {view === 'past' && <PastAudits />}
      <Confirmation
        open={asking === 'finish'}
        title={t('books.safe.finishQuestion')}
        message={found < expected ? t('books.safe.finishHint') : undefined}
        confirmLabel={t('books.safe.save')}
        busy={finish.busy}
        onConfirm={() => finish.run()}
        onClose={() => setAsking(null)}>
        <Breakdown
          lines={[
            {label: t('books.safe.found'), value: count(found)},
            {
              label: t('books.safe.missing'),
              value: count(expected - found),
              color: found < expected ? 'danger' : 'text',
            },
            {
              label: t('books.safe.unexpected'),
              value: count(strays.length),
              color: strays.length > 0 ? 'danger' : 'text',
            },
          ]}
        />
      </Confirmation>
      <Confirmation
        danger
        open={asking === 'restart'}
        title={t('books.safe.restartQuestion')}
        confirmLabel={t('books.safe.restart')}
        busy={restart.busy}
        onConfirm={() => restart.run()}
        onClose={() => setAsking(null)}
      />
    </Page>
  );
}
