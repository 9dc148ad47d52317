import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {differenceOf} from '@/lib/cashWords';
import {useRoutes} from '@/navigation/routes';
import {TransferRow} from '@/parts/cash';
import {useCounter, useStoreQuery} from '@/session/hooks';
import {transfersInTransit, type LedgerDay} from '@/store';
import {Card, Icon, Inline, Notice, Pill, Row, RowGroup, Text} from '@/ui';

/** The day's close, and cash in transit. Both bear on the balance, so they stay when their extra is switched off. */
export function DrawerRows({figures: {day, close, closing}}: {figures: LedgerDay}) {
  const {t} = useTranslation();
  const routes = useRoutes();
  const {branch, today, isOn} = useCounter();
  const inTransit = useStoreQuery(transfersInTransit, branch.id).data ?? [];
  const count = () => routes.navigate('DayClose', {day});
  return (
    <>
      {close && (
        <Card onPress={() => routes.navigate('DaySummary', {day})}>
          <Inline gap="md">
            <Icon name="lock-check-outline" size={22} />
            <Inline grow wrap justify="space-between">
              <View>
                <Text weight="semibold">{t('cash.close.closed')}</Text>
                <Text variant="small" color="muted">
                  {t('cash.close.countedAmount', {amount: close.fields.counted})}
                </Text>
              </View>
              <View>
                <Pill {...differenceOf(t, close.fields.counted, closing)} />
              </View>
            </Inline>
            <Icon name="chevron-right" color="muted" />
          </Inline>
        </Card>
      )}
      {close && closing !== close.fields.expected && closing !== close.fields.counted && (
        <Notice
          tone="warning"
          title={t('cash.close.changed')}
          message={t('cash.close.changedHint', {expected: close.fields.expected, counted: close.fields.counted})}
          actions={[{label: t('cash.close.again'), onPress: count}]}
        />
      )}
      <RowGroup>
        {!close && day <= today && isOn('dayClose') && (
          <Row icon="cash-multiple" title={t('cash.close.title')} subtitle={t('cash.close.hint')} onPress={count} />
        )}
        {day === today &&
          inTransit.map(transfer => (
            <TransferRow key={transfer.sent.id} transfer={transfer} onPress={() => routes.navigate('Transfers')} />
          ))}
      </RowGroup>
    </>
  );
}
