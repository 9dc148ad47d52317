import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isFromNewerRelease, type Language} from '@core/records';
import type {ScreenProps} from '@/navigation/routes';
import {DocumentPage, useStationery} from '@/parts/paper';
import {useCounter, useStoreQuery} from '@/session/hooks';
import {otherLanguageItem} from '../components/otherLanguageItem';
import {statementDocument} from '../documents/statement';
import {accountOf} from '../queries';

export function StatementScreen({route}: ScreenProps<'Statement'>) {
  const {t} = useTranslation();
  const {today, visibleBranchIds} = useCounter();
  const [language, setLanguage] = useState<Language>();
  const source = useStoreQuery(accountOf, route.params.customerId, visibleBranchIds);
  const account = source.data;
  const paper = useStationery({language: language ?? account?.customer.fields.language});
  const needsUpdate = account?.files.some(({records}) => records.some(isFromNewerRelease));
  const document = useMemo(
    () => (needsUpdate ? null : account && statementDocument(paper, account, today)),
    [paper, account, today, needsUpdate],
  );
  return (
    <DocumentPage
      title={t('paper.statement')}
      size="a4"
      excel
      document={document}
      source={source}
      empty={
        needsUpdate
          ? {icon: 'update', title: t('loans.row.needsUpdate'), message: t('home.needsUpdate')}
          : {icon: 'account-off-outline', title: t('paper.noCustomer')}
      }
      menu={[otherLanguageItem(paper.style.language, setLanguage)]}
    />
  );
}
