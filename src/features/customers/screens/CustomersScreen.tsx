import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/navigation/routes';
import {customerCards, CustomerRow} from '@/parts/customer';
import {useMayManage} from '@/parts/ownerDevice';
import {useCounter, usePagedQuery} from '@/session/hooks';
import {Page, PagedList, SearchBox, type ButtonProps} from '@/ui';

export function CustomersScreen({navigation}: ScreenProps<'Customers'>) {
  const {t} = useTranslation();
  const {visibleBranchIds} = useCounter();
  const [search, setSearch] = useState('');
  const typed = search.trim();
  const customers = usePagedQuery(customerCards, typed, visibleBranchIds);
  const isEmpty = customers.data?.pages[0]?.length === 0;
  const add: ButtonProps = {
    label: t('customers.add'),
    icon: 'account-plus-outline',
    onPress: () => navigation.navigate('CustomerForm', isEmpty ? {typed} : undefined),
  };
  const importing = useMayManage('moveData') && {
    label: t('moving.import.title'),
    onPress: () => navigation.navigate('Import'),
  };
  return (
    <Page
      root
      title={t('customers.title')}
      scroll={false}
      top={<SearchBox label={t('customers.searchLabel')} value={search} onChangeText={setSearch} />}
      action={!isEmpty && add}>
      <PagedList
        query={customers}
        scrollKey={typed}
        keyOf={customer => customer.id}
        renderRow={customer => (
          <CustomerRow
            customer={customer}
            onPress={() => navigation.navigate('Customer', {customerId: customer.id})}
            onOpenLoan={loanId => navigation.navigate('Loan', {loanId})}
          />
        )}
        empty={
          typed
            ? {
                icon: 'account-search-outline',
                title: t('customers.noMatch'),
                message: t('customers.noMatchHint'),
                action: add,
              }
            : {
                icon: 'account-multiple-outline',
                title: t('customers.none'),
                message: t('customers.noneHint'),
                action: add,
                secondAction: importing,
              }
        }
      />
    </Page>
  );
}
