import {useTranslation} from 'react-i18next';
import {signedAmountOf} from '@core/cash';
import type {Day} from '@core/dates';
import {signedMoney} from '@/lib/cashWords';
import {useFormat} from '@/lib/useFormat';
import {useRoutes} from '@/navigation/routes';
import {useCounter, useStoreQuery} from '@/session/hooks';
import {Row, RowGroup, Section} from '@/ui';
import {removedEntries} from '../queries';

export function RemovedEntries({day}: {day: Day}) {
  const {t} = useTranslation();
  const format = useFormat();
  const routes = useRoutes();
  const {branch, nameOf} = useCounter();
  const removed = useStoreQuery(removedEntries, branch.id, day).data ?? [];
  return (
    removed.length > 0 && (
      <Section title={t('ledger.removedEntries')}>
        <RowGroup>
          {removed.map(({id, fields, staffId, updatedAt}) => (
            <Row
              key={id}
              title={fields.reason}
              subtitle={`${format.dayAndTime(updatedAt)} · ${nameOf(staffId)}`}
              value={signedMoney(format, signedAmountOf(fields))}
              color="muted"
              valueColor="muted"
              onPress={() => routes.navigate('LedgerEntry', {entryId: id})}
            />
          ))}
        </RowGroup>
      </Section>
    )
  );
}
