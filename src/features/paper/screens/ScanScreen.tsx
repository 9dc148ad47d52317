import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/navigation/routes';
import {LoanRow} from '@/parts/loan';
import {CodeReader} from '@/parts/paper';
import {useCounter, useStoreQuery} from '@/session/hooks';
import {loansByNumber} from '@/store';
import {Notice, Page, RowGroup} from '@/ui';

export function ScanScreen({navigation}: ScreenProps<'Scan'>) {
  const {t} = useTranslation();
  const [code, setCode] = useState('');
  const matches = useStoreQuery(loansByNumber, code, useCounter().visibleBranchIds);
  const loans = matches.data?.map(match => match.loan) ?? [];
  const lost = loans.some(loan => loan.state.ticketLost);
  // A ticket that was reported lost stops here, so that the warning can't be missed.
  // The answer kept from an earlier scan may predate that report, so the fresh one is awaited.
  const loanId = useIsFocused() && !matches.isFetching && loans.length === 1 && !lost && loans[0]?.id;

  useEffect(() => {
    if (loanId) {
      navigation.replace('Loan', {loanId});
    }
  }, [loanId, navigation]);

  return (
    <Page title={t('paper.scan.title')}>
      <CodeReader label={t('paper.scan.number')} onCode={setCode}>
        {matches.isError && <Notice tone="danger" title={t('common.failed')} />}
        {code !== '' && matches.data?.length === 0 && (
          <Notice tone="warning" title={t('paper.scan.unknown', {code})} message={t('paper.scan.unknownHint')} />
        )}
        {lost && (
          <Notice tone="danger" title={t('loans.warning.ticketLost')} message={t('loans.warning.ticketLostHint')} />
        )}
        {loans.length > 0 && !loanId && (
          <RowGroup>
            {loans.map(loan => (
              <LoanRow key={loan.id} loan={loan} onPress={() => navigation.replace('Loan', {loanId: loan.id})} />
            ))}
          </RowGroup>
        )}
      </CodeReader>
    </Page>
  );
}
