import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {customerCards, CustomerRow, customerShape, type CustomerCard} from '@/parts/customer';
import {useCounter, useSearch, useStoreQuery} from '@/session/hooks';
import {Page, PagedList, SearchBox, Stack, type PageProps} from '@/ui';
import {recentBorrowers} from '../queries';

interface Props {
  frame: PageProps;
  notice: ReactNode;
  onPick(customerId: string): void;
  onAdd(typed: string): void;
}

export function CustomerStep({frame, notice, onPick, onAdd}: Props) {
  const {t} = useTranslation();
  const {branch, visibleBranchIds} = useCounter();
  const {typed, search, found, lastAsked} = useSearch(customerCards, visibleBranchIds);
  const borrowers = useStoreQuery(recentBorrowers, branch.id, visibleBranchIds);
  const recent = (typed === '' && borrowers.data) || [];
  const isRecent = (customer: CustomerCard) => recent.some(({id}) => id === customer.id);
  const others = borrowers.isPending ? undefined : found.data?.pages.flat().filter(customer => !isRecent(customer));
  const customers = others && [...recent, ...others];

  function pickOnlyMatch(words: string) {
    const [only, another] = customers ?? [];
    if (typed && words === typed && only && !another) {
      onPick(only.id);
    }
  }

  return (
    <Page
      {...frame}
      scroll={false}
      top={
        <Stack gap="sm">
          {frame.top}
          <SearchBox autoFocus label={t('pledge.customer.search')} onSearch={search} onSubmit={pickOnlyMatch} />
        </Stack>
      }
      action={{label: t('customers.add'), icon: 'account-plus-outline', onPress: () => onAdd(lastAsked())}}>
      <PagedList
        look="cards"
        query={{...found, data: customers}}
        keyOf={customer => customer.id}
        sectionOf={
          recent.length > 0
            ? customer => ({title: t(isRecent(customer) ? 'pledge.customer.recent' : 'pledge.customer.others')})
            : undefined
        }
        scrollKey={typed}
        header={notice}
        shapeOf={customerShape}
        renderRow={customer => <CustomerRow customer={customer} onOpen={onPick} />}
        empty={{
          icon: 'account-search-outline',
          title: t(typed ? 'pledge.customer.noMatch' : 'pledge.customer.none'),
          message: t('pledge.customer.addHint'),
        }}
      />
    </Page>
  );
}
