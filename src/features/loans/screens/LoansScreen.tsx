import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {interestDueOn} from '@core/loans';
import {useKeptChoice} from '@/lib/useKeptChoice';
import type {LoanFilter, ScreenProps} from '@/navigation/routes';
import {LoanRow} from '@/parts/loan';
import {useMayManage} from '@/parts/ownerDevice';
import {useCounter, usePagedQuery, useStoreQuery} from '@/session/hooks';
import type {LoanSummary} from '@/store';
import {CheckRow, FilterChips, Page, PagedList, RowGroup, Sheet} from '@/ui';
import {LOAN_FILTERS, LOAN_ORDERS, loanCounts, loansPage} from '../queries';

// Most shops have none of these, so their chips appear only when there is something behind them.
const RARE: LoanFilter[] = ['paid', 'void'];

export function LoansScreen({route, navigation}: ScreenProps<'Loans'>) {
  const {t} = useTranslation();
  const {branch, today, settings} = useCounter();
  const [lastFilter, rememberFilter] = useKeptChoice('loanFilter', LOAN_FILTERS);
  const [order, setOrder] = useKeptChoice('loanOrder', LOAN_ORDERS);
  const [sorting, setSorting] = useState(false);
  const filter = route.params?.filter ?? lastFilter;
  const scope = {branchId: branch.id, today, graceDays: settings.graceDays};
  const loans = usePagedQuery(loansPage, scope, filter, order);
  const counts = useStoreQuery(loanCounts, scope).data;

  function choose(chosen: LoanFilter) {
    rememberFilter(chosen);
    navigation.setParams({filter: undefined});
  }

  const interestOf = ({standing, needsUpdate, state}: LoanSummary) =>
    route.params?.withInterest && standing === 'open' && !needsUpdate
      ? t('home.due.interest', {amount: interestDueOn(state, today)})
      : undefined;

  const chips = LOAN_FILTERS.filter(value => !RARE.includes(value) || value === filter || counts?.get(value)).map(
    value => ({value, label: t(`loans.filter.${value}`), count: counts?.get(value)}),
  );
  const newLoan = {label: t('loans.newLoan'), icon: 'plus', onPress: () => navigation.navigate('NewLoan')} as const;
  const showAll = {label: t('loans.list.showAll'), onPress: () => choose('all')};
  const importing = useMayManage('moveData') && {
    label: t('moving.import.title'),
    onPress: () => navigation.navigate('Import'),
  };
  const noneYet = counts?.get('all') === 0;
  return (
    <Page
      root
      scroll={false}
      title={t('loans.title')}
      buttons={[
        {icon: 'magnify', label: t('common.search'), onPress: () => navigation.navigate('Search')},
        {icon: 'swap-vertical', label: t('loans.order.label'), onPress: () => setSorting(true)},
      ]}
      top={<FilterChips label={t('loans.filter.label')} options={chips} value={filter} onChange={choose} />}
      action={!noneYet && newLoan}>
      <PagedList
        look="cards"
        scrollKey={filter + order}
        query={loans}
        keyOf={loan => loan.id}
        renderRow={loan => <LoanRow loan={loan} note={interestOf(loan)} />}
        empty={
          noneYet
            ? {
                icon: 'ring',
                title: t('loans.list.none'),
                message: t('loans.list.noneHint'),
                action: newLoan,
                secondAction: importing,
              }
            : {
                icon: 'filter-outline',
                title: t('loans.list.noMatch'),
                message: t('loans.list.noMatchHint'),
                action: showAll,
              }
        }
      />
      <Sheet open={sorting} title={t('loans.order.label')} onClose={() => setSorting(false)}>
        <RowGroup>
          {LOAN_ORDERS.map(value => (
            <CheckRow
              key={value}
              single
              title={t(`loans.order.${value}`)}
              checked={value === order}
              onChange={() => {
                setOrder(value);
                setSorting(false);
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </Page>
  );
}
