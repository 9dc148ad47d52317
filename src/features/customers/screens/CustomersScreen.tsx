import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/navigation/routes';
import {customerCards, CustomerRow, customerShape} from '@/parts/customer';
import {useMayManage} from '@/parts/ownerDevice';
import {useCounter, useSearch} from '@/session/hooks';
import {Page, PagedList, SearchBox, type ButtonProps} from '@/ui';

export function CustomersScreen({navigation}: ScreenProps<'Customers'>) {
  const {t} = useTranslation();
  const {visibleBranchIds} = useCounter();
  const {typed, search, found: customers} = useSearch(customerCards, visibleBranchIds);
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
  const open = useCallback((customerId: string) => navigation.navigate('Customer', {customerId}), [navigation]);
  const openLoan = useCallback((loanId: string) => navigation.navigate('Loan', {loanId}), [navigation]);
  return (
    <Page
      root
      title={t('customers.title')}
      scroll={false}
      top={<SearchBox label={t('customers.searchLabel')} onSearch={search} />}
      action={!isEmpty && add}>
      <PagedList
        look="cards"
        query={customers}
        scrollKey={typed}
        keyOf={customer => customer.id}
        shapeOf={customerShape}
        renderRow={customer => <CustomerRow customer={customer} onOpen={open} onOpenLoan={openLoan} />}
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
