import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {LoanRow} from '@/parts/loan';
import {useCounter} from '@/session/hooks';
import type {LoanSummary} from '@/store';
import {Breakdown, Card, Meter, Row, RowGroup, Section, Text} from '@/ui';
import {redeemingRecord} from '../queries';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 25;

export function LoanHistory({loans}: {loans: LoanSummary[]}) {
  const {t} = useTranslation();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const openFirst = [...loans.filter(loan => !loan.closedOn), ...loans.filter(loan => loan.closedOn)];
  return (
    <Section title={t('customers.loans')} note={loans.length > 0 ? String(loans.length) : undefined}>
      <RowGroup>
        {loans.length === 0 && <Row title={t('customers.noLoans')} subtitle={t('customers.noLoansHint')} />}
        {openFirst.slice(0, shown).map(loan => (
          <LoanRow key={loan.id} byItem loan={loan} />
        ))}
        {loans.length > shown && (
          <Row
            title={t('common.showMore')}
            icon="chevron-down"
            color="accent"
            chevron={false}
            onPress={() => setShown(shown + MORE_SHOWN)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

export function RedeemingRecord({loans}: {loans: LoanSummary[]}) {
  const {t} = useTranslation();
  const {redeemed, finished, onTime, late, forfeited} = redeemingRecord(loans, useCounter().settings.graceDays);
  const summary = t('customers.record.summary', {redeemed, finished});
  return (
    finished > 0 && (
      <Section title={t('customers.record.title')}>
        <Card>
          <Text weight="semibold">{summary}</Text>
          <Meter label={summary} part={redeemed} whole={finished} />
          <Breakdown
            lines={[
              {label: t('customers.record.onTime'), value: String(onTime)},
              {label: t('customers.record.late'), value: String(late)},
              {label: t('customers.record.forfeited'), value: String(forfeited), color: forfeited ? 'danger' : 'text'},
            ]}
          />
        </Card>
      </Section>
    )
  );
}
