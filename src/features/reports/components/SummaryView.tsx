import {useTranslation} from 'react-i18next';
import {useFormat} from '@/lib/useFormat';
import {useRoutes} from '@/navigation/routes';
import {Avatar, Breakdown, Card, FigureTiles, HeadlineCard, Row, RowGroup, Section, Text, useHasRoom} from '@/ui';
import {stepFor} from '../periods';
import type {Summary} from '../queries';
import {linesApart, principalLines} from '../summary';
import {LoanRing} from './LoanRing';
import {TrendChart} from './TrendChart';

export function SummaryView({summary}: {summary: Summary}) {
  const {t} = useTranslation();
  const roomy = useHasRoom();
  const format = useFormat();
  const navigation = useRoutes();
  const {scope, parts, topCustomers} = summary;
  const written = (lines: ReturnType<typeof linesApart>) =>
    lines.map(({label, amount}) => ({label, value: format.money(amount)}));
  return (
    <>
      <HeadlineCard label={t('reports.figure.interest')} value={format.money(summary.interest)} />
      <FigureTiles
        figures={[
          {label: t('reports.figure.lent'), value: format.money(summary.lent)},
          {label: t('reports.figure.recovered'), value: format.money(summary.recovered)},
          {label: t('reports.figure.newLoans'), value: format.count(summary.newLoans)},
          {label: t('reports.figure.newCustomers'), value: format.count(summary.newCustomers)},
        ]}
      />
      <Section title={t('reports.loansOn', {day: scope.to})}>
        <LoanRing active={summary.active} overdue={summary.overdue} />
      </Section>
      {parts.length > 1 && (
        <Section title={t(`reports.by.${stepFor(scope)}`)}>
          <TrendChart scope={scope} parts={parts} />
        </Section>
      )}
      <Section title={t('reports.principal')}>
        <Card>
          <Breakdown
            lines={written(principalLines(t, summary))}
            total={{label: t('reports.figure.principalAtEnd'), value: format.money(summary.principalAtEnd)}}
          />
        </Card>
      </Section>
      <Section title={t('reports.apart')}>
        <Card>
          <Breakdown lines={written(linesApart(t, summary))} />
        </Card>
      </Section>
      <Section title={t('reports.topCustomers')}>
        {topCustomers.length === 0 ? (
          <Text color="muted">{t('reports.noLoans')}</Text>
        ) : (
          <RowGroup>
            {topCustomers.map(({customerId, name, count, borrowed}) => (
              <Row
                key={customerId}
                leading={roomy ? <Avatar name={name} /> : undefined}
                title={name}
                subtitle={t('reports.loanCount', {count})}
                value={format.money(borrowed)}
                onPress={() => navigation.navigate('Customer', {customerId})}
              />
            ))}
          </RowGroup>
        )}
      </Section>
    </>
  );
}
