import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/navigation/routes';
import {DocumentPage, useStationery} from '@/parts/paper';
import {useCounter, useStoreQuery} from '@/session/hooks';
import {ledgerDay} from '@/store';
import {daySummaryDocument} from '../daySummary';

export function DaySummaryScreen({route, navigation}: ScreenProps<'DaySummary'>) {
  const {t} = useTranslation();
  const {branch} = useCounter();
  const {day} = route.params;
  const source = useStoreQuery(ledgerDay, branch.id, day);
  const figures = source.data;
  const paper = useStationery();
  const document = useMemo(() => figures && daySummaryDocument(paper, figures), [paper, figures]);
  const count = () => navigation.navigate('DayClose', {day});
  return (
    <DocumentPage
      inHouse
      title={t('cash.summary.title')}
      size="a4"
      document={document}
      source={source}
      empty={{
        icon: 'cash-multiple',
        title: t('cash.close.notCounted'),
        action: {label: t('cash.close.title'), onPress: count},
      }}
      menu={[{label: t('cash.close.again'), icon: 'cash-multiple', onPress: count}]}
    />
  );
}
