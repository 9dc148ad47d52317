import {useTranslation} from 'react-i18next';
import {useFormat} from '@/lib/useFormat';
import {useCounter, useStoreQuery, useSyncStatus} from '@/session/hooks';
import {Row, RowGroup, Section} from '@/ui';
import {waitingActions} from '../queries';
import {useOutlineWords} from '../useOutlineWords';

export function WaitingList() {
  const {t} = useTranslation();
  const format = useFormat();
  const wordsFor = useOutlineWords();
  const {waiting, photosWaiting} = useSyncStatus();
  const shown = useStoreQuery(waitingActions, useCounter().visibleBranchIds).data ?? [];
  const more = waiting - shown.length;
  return (
    <Section title={t('sync.waiting.title')} note={format.count(waiting + photosWaiting)}>
      <RowGroup>
        {shown.map(action => {
          const {what, whom, byWhom} = wordsFor(action);
          return <Row key={action.actionId} icon="clock-outline" title={what} subtitle={`${whom}\n${byWhom}`.trim()} />;
        })}
        {more > 0 && <Row icon="dots-horizontal" title={t('sync.waiting.more')} value={format.count(more)} />}
        {photosWaiting > 0 && (
          <Row icon="image-outline" title={t('sync.waiting.photos')} value={format.count(photosWaiting)} />
        )}
      </RowGroup>
    </Section>
  );
}
