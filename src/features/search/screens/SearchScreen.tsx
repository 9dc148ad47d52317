import {memo, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRoutes, type ScreenProps} from '@/navigation/routes';
import {CustomerRow} from '@/parts/customer';
import {LoanRow} from '@/parts/loan';
import {useAttempt, useCounter, usePagedQuery, useStoreQuery} from '@/session/hooks';
import {loansByNumber} from '@/store';
import {Empty, Page, PagedList, Row, RowGroup, SearchBox, Section} from '@/ui';
import {findings, type Finding} from '../queries';
import {forgetVisits, recentVisits, rememberVisit, type Visit} from '../recent';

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

function FindingRow({finding, onOpen}: {finding: Finding; onOpen(visit: Visit): void}) {
  const routes = useRoutes();
  if (finding.kind === 'customer') {
    const {customer} = finding;
    return (
      <CustomerRow
        customer={customer}
        onPress={() => onOpen({kind: 'customer', id: customer.id})}
        onOpenLoan={id => onOpen({kind: 'loan', id})}
      />
    );
  }
  const {kind, loan, actionId} = finding;
  const open = () =>
    kind === 'receipt' ? routes.navigate('Receipt', {actionId}) : onOpen({kind: 'loan', id: loan.id});
  return <LoanRow loan={loan} onPress={open} />;
}

// The old rows stay while a letter is being looked up, and drawing them again would delay the new ones.
const SteadyRow = memo(FindingRow);

export function SearchScreen({navigation}: ScreenProps<'Search'>) {
  const {t} = useTranslation();
  const {shift, visibleBranchIds} = useCounter();
  const [search, setSearch] = useState('');
  const typed = search.trim();
  const found = usePagedQuery(findings, typed, visibleBranchIds);
  const [answered, setAnswered] = useState('');
  if (!found.isPlaceholderData && answered !== typed) {
    setAnswered(typed);
  }

  const open = useCallback(
    (visit: Visit) => {
      if (visit.kind === 'loan') {
        navigation.navigate('Loan', {loanId: visit.id});
      } else {
        navigation.navigate('Customer', {customerId: visit.id});
      }
      // The new screen reads first. On a full disk the search still works, without its list of recent ones.
      setTimeout(() => rememberVisit(shift, visit).catch(() => {}), 0);
    },
    [navigation, shift],
  );

  // A scanner types a whole number and Enter faster than the list answers, so this asks the store itself.
  async function openTicket(number: string) {
    const matches = await loansByNumber(shift.shop.store.db, number, visibleBranchIds);
    const [only, another] = matches.filter(({kind}) => kind === 'loan');
    if (only && !another) {
      setSearch('');
      open({kind: 'loan', id: only.loan.id});
    }
  }

  return (
    <Page
      title={t('common.search')}
      scroll={false}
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
      <PagedList
        query={found}
        scrollKey={answered}
        header={answered === '' && <RecentVisits onOpen={open} />}
        keyOf={finding => (finding.kind === 'customer' ? finding.customer : finding.loan).id}
        sectionOf={({kind}) => ({title: kind === 'customer' ? t('customers.title') : t(`search.by.${kind}`)})}
        renderRow={finding => <SteadyRow finding={finding} onOpen={open} />}
        empty={
          answered !== '' && {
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
    </Page>
  );
}
