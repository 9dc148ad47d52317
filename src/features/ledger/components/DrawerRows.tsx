import {useTranslation} from 'react-i18next';
import {differenceOf} from '@/lib/cashWords';
import {useRoutes} from '@/navigation/routes';
import {TransferRow} from '@/parts/cash';
import {useCounter, useStoreQuery} from '@/session/hooks';
import {transfersInTransit, type LedgerDay} from '@/store';
import {Notice, Pill, Row, RowGroup} from '@/ui';

/** The day's close, and cash in transit. Both bear on the balance, so they stay when their extra is switched off. */
export function DrawerRows({figures: {day, close, closing}}: {figures: LedgerDay}) {
  const {t} = useTranslation();
  const routes = useRoutes();
  const {branch, today, isOn} = useCounter();
  const inTransit = useStoreQuery(transfersInTransit, branch.id).data ?? [];
  const count = () => routes.navigate('DayClose', {day});
  return (
    <>
      <RowGroup>
        {close && (
          <Row
            icon="lock-check-outline"
            title={t('cash.close.closed')}
            subtitle={t('cash.close.countedAmount', {amount: close.fields.counted})}
            trailing={<Pill {...differenceOf(t, close.fields.counted, closing)} />}
            chevron
            onPress={() => routes.navigate('DaySummary', {day})}
          />
        )}
        {!close && day <= today && isOn('dayClose') && (
          <Row icon="cash-multiple" title={t('cash.close.title')} subtitle={t('cash.close.hint')} onPress={count} />
        )}
        {day === today &&
          inTransit.map(transfer => (
            <TransferRow key={transfer.sent.id} transfer={transfer} onPress={() => routes.navigate('Transfers')} />
          ))}
      </RowGroup>
      {close && closing !== close.fields.expected && closing !== close.fields.counted && (
        <Notice
          tone="warning"
          title={t('cash.close.changed')}
          message={t('cash.close.changedHint', {expected: close.fields.expected, counted: close.fields.counted})}
          actions={[{label: t('cash.close.again'), onPress: count}]}
        />
      )}
    </>
  );
}
