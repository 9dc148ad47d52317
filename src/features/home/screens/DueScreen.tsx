import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/navigation/routes';
import {branchOptions} from '@/parts/shopChoices';
import {useCounter, usePagedQuery, useStoreQuery} from '@/session/hooks';
import {FilterChips, Page, PagedList} from '@/ui';
import {DueRow} from '../components/DueRow';
import {DUE_FILTERS, dueCounts, dueLoans, dueSpans, type DueFilter} from '../queries';

export function DueScreen({navigation}: ScreenProps<'Due'>) {
  const {t} = useTranslation();
  const counter = useCounter();
  const {branch, today, settings} = counter;
  const [filter, setFilter] = useState<DueFilter>('all');
  // The owner's alerts count every branch, so the list that they open reaches every branch too.
  const [branchId, setBranchId] = useState(branch.id);
  const spans = dueSpans(today, settings);
  const counts = useStoreQuery(dueCounts, branchId, spans).data;
  const loans = usePagedQuery(dueLoans, branchId, spans[filter]);
  const filters = DUE_FILTERS.filter(value => value !== 'inGrace' || settings.graceDays > 0).map(value => ({
    value,
    label: t(`home.due.filter.${value}`),
    count: counts?.[value],
  }));
  const places = branchOptions(counter);
  return (
    <Page
      title={t('home.due.title')}
      scroll={false}
      menu={[
        {icon: 'email-alert-outline', label: t('home.due.notices'), onPress: () => navigation.navigate('Notices')},
      ]}
      top={
        <>
          {places.length > 1 && (
            <FilterChips label={t('navigation.branches')} options={places} value={branchId} onChange={setBranchId} />
          )}
          <FilterChips label={t('home.due.show')} options={filters} value={filter} onChange={setFilter} />
        </>
      }>
      <PagedList
        look="cards"
        query={loans}
        keyOf={loan => loan.id}
        renderRow={loan => <DueRow loan={loan} />}
        empty={{icon: 'calendar-check-outline', title: t('home.due.none'), message: t('home.due.noneHint')}}
      />
    </Page>
  );
}
