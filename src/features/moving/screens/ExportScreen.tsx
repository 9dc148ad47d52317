import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Cancelled} from '@/lib/progress';
import {useServices} from '@/lib/useServices';
import {useAttempt, useCounter, useSyncStatus} from '@/session/hooks';
import {Notice, Page, Row, RowGroup, Section, Text} from '@/ui';
import {useCounted} from '../components/useCounted';
import {Working} from '../components/Working';
import {exportBusiness, type ExportOutcome, type ExportProgress} from '../exporting/archive';

const CONTENTS = [
  ['workbook', 'file-table-outline'],
  ['records', 'code-json'],
  ['photos', 'image-multiple-outline'],
] as const;
const BEGINNING: ExportProgress = {stage: 'workbook', done: 0};

type Outcome = ExportOutcome | 'failed' | 'stopped';

export function ExportScreen() {
  const {t} = useTranslation();
  const counted = useCounted();
  const {files} = useServices();
  const {shift, today} = useCounter();
  const {connection, download} = useSyncStatus();
  const [progress, setProgress] = useState(BEGINNING);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const stopAsked = useRef(false);

  function onProgress({stage, done}: ExportProgress) {
    if (stopAsked.current) {
      throw new Cancelled();
    }
    // The export reports far more often than is worth drawing.
    setProgress(shown => (stage === shown.stage && done < shown.done + 0.01 ? shown : {stage, done}));
  }
  const save = useAttempt<void, Outcome>(
    async actionId => {
      stopAsked.current = false;
      setOutcome(null);
      setProgress(BEGINNING);
      try {
        return await exportBusiness(shift, actionId, {files, today, onProgress});
      } catch (error) {
        if (error instanceof Cancelled) {
          return 'stopped';
        }
        throw error;
      }
    },
    {onDone: setOutcome, onFailure: () => setOutcome('failed')},
  );
  const saved = typeof outcome === 'string' ? null : outcome;

  return (
    <Page
      title={t('moving.export.title')}
      action={{label: t('moving.export.start'), icon: 'tray-arrow-up', busy: save.busy, onPress: () => save.run()}}>
      {save.busy && (
        <>
          <Working title={t(`moving.export.${progress.stage}.working`)} done={progress.done} />
          <Notice
            message={t('moving.export.keepOpen')}
            actions={[{label: t('moving.import.stop'), onPress: () => (stopAsked.current = true)}]}
          />
        </>
      )}
      {outcome === 'stopped' && <Notice message={t('moving.export.stopped')} />}
      {outcome === 'failed' && <Notice tone="danger" message={t('moving.notSaved')} />}
      {saved && (
        <Notice
          tone="success"
          title={t('moving.savedTo', {place: saved.place})}
          message={`${saved.names.join(', ')}\n${counted('records', saved.records)} · ${counted('photos', saved.photos)}`}
        />
      )}
      {saved && saved.missingPhotos > 0 && (
        <Notice
          tone="warning"
          title={t('moving.export.missing', {photos: counted('photos', saved.missingPhotos)})}
          message={t('moving.export.missingHint')}
        />
      )}
      {!saved && (connection === 'offline' || download) && (
        <Notice tone="warning" icon="cloud-off-outline" message={t('moving.export.behind')} />
      )}
      <Section title={t('moving.export.contents')}>
        <RowGroup>
          {CONTENTS.map(([part, icon]) => (
            <Row
              key={part}
              icon={icon}
              title={t(`moving.export.${part}.title`)}
              subtitle={t(`moving.export.${part}.hint`)}
            />
          ))}
        </RowGroup>
      </Section>
      <Text variant="small" color="muted">
        {t('moving.export.care')}
      </Text>
    </Page>
  );
}
