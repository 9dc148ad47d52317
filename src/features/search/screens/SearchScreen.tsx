import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/navigation/routes';
import {customerCards, CustomerRow} from '@/parts/customer';
import {LoanRow} from '@/parts/loan';
import {useAttempt, useCounter, usePagedQuery, useStoreQuery} from '@/session/hooks';
import {loansByNumber} from '@/store';
import {Empty, Page, PagedList, Row, RowGroup, SearchBox, Section} from '@/ui';
import {forgetVisits, recentVisits, rememberVisit, type Visit} from '../recent';

const KINDS = ['loan', 'receipt', 'packet', 'serial'] as const;

function RecentVisits({onOpen}: {onOpen(visit: Visit): void}) {
  const {t} = useTranslation();
  const {shift, visibleBranchIds} = useCounter();
  const visits = useStoreQuery(recentVisits, shift.staffId, visibleBranchIds).data;
  const clearing = useAttempt(() => forgetVisits(shift));
  if (!visits?.length) {
    return visits ? <Empty icon="magnify" title={t('search.start')} message={t('search.startHint')} /> : null;
  }
  return (
    <Section title={t('search.recent')} action={{label: t('common.clear'), onPress: () => clearing.run(null)}}>
      <RowGroup>
        {visits.map(({visit, title, subtitle}) => (
          <Row
            key={visit.id}
            icon={visit.kind === 'loan' ? 'ticket-outline' : 'account-outline'}
            title={title}
            subtitle={subtitle}
            onPress={() => onOpen(visit)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function SearchScreen({navigation}: ScreenProps<'Search'>) {
  const {t} = useTranslation();
  const {shift, visibleBranchIds} = useCounter();
  const [search, setSearch] = useState('');
  const typed = search.trim();
  const customers = usePagedQuery(customerCards, typed, visibleBranchIds);
  const numbered = useStoreQuery(loansByNumber, typed, visibleBranchIds).data ?? [];

  function open(visit: Visit) {
    if (visit.kind === 'loan') {
      navigation.navigate('Loan', {loanId: visit.id});
    } else {
      navigation.navigate('Customer', {customerId: visit.id});
    }
    // On a full disk the search still works, without its list of recent ones.
    rememberVisit(shift, visit).catch(() => {});
  }

  // A scanner types a whole number and Enter faster than the list answers, so this asks the store itself.
  async function openTicket(number: string) {
    const matches = await loansByNumber(shift.shop.store.db, number, visibleBranchIds);
    const [only, another] = matches.filter(({kind}) => kind === 'loan');
    if (only && !another) {
      setSearch('');
      open({kind: 'loan', id: only.loan.id});
    }
  }

  const groups = KINDS.filter(kind => numbered.some(match => match.kind === kind)).map(kind => (
    <Section key={kind} title={t(`search.by.${kind}`)}>
      <RowGroup>
        {numbered
          .filter(match => match.kind === kind)
          .map(({loan, actionId}) => (
            <LoanRow
              key={loan.id}
              loan={loan}
              onPress={() =>
                kind === 'receipt' ? navigation.navigate('Receipt', {actionId}) : open({kind: 'loan', id: loan.id})
              }
            />
          ))}
      </RowGroup>
    </Section>
  ));

  return (
    <Page
      title={t('common.search')}
      scroll={typed === ''}
      titleView={
        <SearchBox
          autoFocus
          label={t('common.search')}
          placeholder={t('search.placeholder')}
          value={search}
          onChangeText={setSearch}
          onSubmitEditing={event => openTicket(event.nativeEvent.text)}
        />
      }
      buttons={[{icon: 'qrcode-scan', label: t('search.scan'), onPress: () => navigation.navigate('Scan')}]}>
      {typed === '' ? (
        <RecentVisits onOpen={open} />
      ) : (
        <PagedList
          query={customers}
          scrollKey={typed}
          header={groups.length > 0 && groups}
          keyOf={customer => customer.id}
          sectionOf={() => ({title: t('customers.title')})}
          renderRow={customer => (
            <CustomerRow customer={customer} onPress={() => open({kind: 'customer', id: customer.id})} />
          )}
          empty={
            groups.length === 0 && {
              icon: 'magnify-close',
              title: t('search.nothing'),
              message: t('search.nothingHint'),
              action: {
                label: t('customers.add'),
                icon: 'account-plus-outline',
                onPress: () => navigation.navigate('CustomerForm', {typed}),
              },
            }
          }
        />
      )}
    </Page>
  );
}
