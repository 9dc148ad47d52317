import {useImperativeHandle, useRef, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {useRoutes, type ScreenProps} from '@/navigation/routes';
import {CustomerRow, customerShape} from '@/parts/customer';
import {LoanRow} from '@/parts/loan';
import {useAttempt, useCounter, useSearch, useStoreQuery} from '@/session/hooks';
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
    return (
      <CustomerRow
        customer={finding.customer}
        onOpen={id => onOpen({kind: 'customer', id})}
        onOpenLoan={id => onOpen({kind: 'loan', id})}
      />
    );
  }
  const {kind, loan, actionId} = finding;
  const open = () =>
    kind === 'receipt' ? routes.navigate('Receipt', {actionId}) : onOpen({kind: 'loan', id: loan.id});
  return <LoanRow loan={loan} onPress={open} />;
}

interface Searchable {
  search(words: string): unknown;
}

/** It holds the search itself, so that an answer draws the list again and not the page around it. */
function Findings({ref, onOpen}: {ref: Ref<Searchable>; onOpen(visit: Visit): void}) {
  const {t} = useTranslation();
  const routes = useRoutes();
  const {typed, search, found} = useSearch(findings, useCounter().visibleBranchIds);
  useImperativeHandle(ref, () => ({search}));
  return (
    <PagedList
      query={found}
      scrollKey={typed}
      header={typed === '' && <RecentVisits onOpen={onOpen} />}
      keyOf={finding => (finding.kind === 'customer' ? finding.customer : finding.loan).id}
      shapeOf={finding => (finding.kind === 'customer' ? customerShape(finding.customer) : 'loan')}
      sectionOf={({kind}) => ({title: kind === 'customer' ? t('customers.title') : t(`search.by.${kind}`)})}
      renderRow={finding => <FindingRow finding={finding} onOpen={onOpen} />}
      empty={
        typed !== '' && {
          icon: 'magnify-close',
          title: t('search.nothing'),
          message: t('search.nothingHint'),
          action: {
            label: t('customers.add'),
            icon: 'account-plus-outline',
            onPress: () => routes.navigate('CustomerForm', {typed}),
          },
        }
      }
    />
  );
}

export function SearchScreen({navigation}: ScreenProps<'Search'>) {
  const {t} = useTranslation();
  const {shift, visibleBranchIds} = useCounter();
  const list = useRef<Searchable>(null);

  function open(visit: Visit) {
    if (visit.kind === 'loan') {
      navigation.navigate('Loan', {loanId: visit.id});
    } else {
      navigation.navigate('Customer', {customerId: visit.id});
    }
    // The new screen reads first. On a full disk the search still works, without its list of recent ones.
    setTimeout(() => rememberVisit(shift, visit).catch(() => {}), 0);
  }

  // A scanner types a whole number and Enter faster than the list answers, so this asks the store itself.
  async function openTicket(number: string, clear: () => void) {
    const matches = await loansByNumber(shift.shop.store.db, number, visibleBranchIds);
    const [only, another] = matches.filter(({kind}) => kind === 'loan');
    if (only && !another) {
      clear();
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
          onSearch={words => list.current?.search(words)}
          onSubmit={openTicket}
        />
      }
      buttons={[{icon: 'qrcode-scan', label: t('search.scan'), onPress: () => navigation.navigate('Scan')}]}>
      <Findings ref={list} onOpen={open} />
    </Page>
  );
}
