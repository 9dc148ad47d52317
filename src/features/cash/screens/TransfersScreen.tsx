import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/navigation/routes';
import {TransferRow} from '@/parts/cash';
import {useCounter, usePagedQuery, useStoreQuery} from '@/session/hooks';
import {settledTransfers, transfersInTransit} from '@/store';
import {Page, PagedList, Section} from '@/ui';
import {WaitingTransfer} from '../components/WaitingTransfer';

export function TransfersScreen({navigation}: ScreenProps<'Transfers'>) {
  const {t} = useTranslation();
  const {branch, isOn} = useCounter();
  const waiting = useStoreQuery(transfersInTransit, branch.id).data;
  const settled = usePagedQuery(settledTransfers, branch.id);
  return (
    <Page
      scroll={false}
      title={t('cash.transfer.title')}
      subtitle={branch.fields.name}
      action={
        isOn('transfers') && {
          label: t('cash.send.title'),
          icon: 'arrow-top-right',
          onPress: () => navigation.navigate('SendCash'),
        }
      }>
      <PagedList
        query={settled}
        keyOf={transfer => transfer.sent.id}
        sectionOf={() => ({title: t('cash.transfer.earlier')})}
        renderRow={transfer => <TransferRow transfer={transfer} />}
        header={
          waiting?.length ? (
            <Section title={t('cash.transfer.waiting')}>
              {waiting.map(transfer => (
                <WaitingTransfer key={transfer.sent.id} transfer={transfer} />
              ))}
            </Section>
          ) : null
        }
        empty={
          waiting?.length === 0 && {
            icon: 'swap-horizontal',
            title: t('cash.transfer.none'),
            message: t('cash.send.hint'),
          }
        }
      />
    </Page>
  );
}
