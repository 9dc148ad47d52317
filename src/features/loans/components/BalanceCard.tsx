import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {totalOf} from '@core/ledger';
import {useFormat} from '@/lib/useFormat';
import {useRoutes} from '@/navigation/routes';
import {StatusPill, type LoanView} from '@/parts/loan';
import {Portrait} from '@/parts/photos';
import {size} from '@/theme';
import {BigFigure, Breakdown, Card, Icon, Inline, Meter, Rule, Stack, Tap, Text} from '@/ui';

/** The one figure that matters most, which depends on how the loan ended. */
function headlineOf({state, figures, movements, summary}: LoanView) {
  const {recovered, interest} = totalOf(movements);
  switch (state.standing) {
    case 'open':
    case 'paid':
      return {kind: 'toRedeem', amount: figures.settlement} as const;
    case 'released':
      return {kind: 'released', amount: recovered + interest} as const;
    case 'forfeited':
    case 'sold':
      return {kind: 'forfeited', amount: state.closing ? state.closing.principal + state.closing.interest : 0} as const;
    case 'void':
      return {kind: 'void', amount: summary.lent} as const;
  }
}

function Running({loan: {figures, movements}}: {loan: LoanView}) {
  const {t} = useTranslation();
  const {money, day} = useFormat();
  const repaid = totalOf(movements).recovered;
  const lent = repaid + figures.principal;
  const progress = t('loans.balance.repaid', {repaid, lent});
  return (
    <>
      <Stack gap="xs">
        <Meter label={progress} part={repaid} whole={lent} />
        <Text variant="caption" color="muted">
          {progress}
        </Text>
      </Stack>
      <Rule />
      <Breakdown
        lines={[
          {label: t('loans.principal'), value: money(figures.principal)},
          {label: t('loans.interestDue'), value: money(figures.interestDue)},
          {
            label: t('loans.dueDate'),
            value: day(figures.dueDate),
            color: figures.status === 'overdue' ? 'danger' : 'text',
          },
        ]}
      />
    </>
  );
}

function Sold({on, amount, surplus}: NonNullable<LoanView['state']['sale']>) {
  const {t} = useTranslation();
  const {money} = useFormat();
  return (
    <>
      <Rule />
      <Breakdown
        lines={[
          {label: t('auctions.stock.soldOn', {day: on}), value: money(amount)},
          {
            label: t(surplus < 0 ? 'paper.shortfall' : 'paper.surplus'),
            value: money(Math.abs(surplus)),
            color: surplus < 0 ? 'danger' : 'text',
          },
        ]}
      />
    </>
  );
}

export function BalanceCard({loan}: {loan: LoanView}) {
  const {t} = useTranslation();
  const {money} = useFormat();
  const routes = useRoutes();
  const {customerId, customerName, customerPhone, closedOn} = loan.summary;
  const {kind, amount} = headlineOf(loan);
  return (
    <Card>
      <Tap onPress={() => routes.navigate('Customer', {customerId})}>
        <Inline gap="md" style={styles.customer}>
          <Portrait name={customerName} photoKey={loan.customer?.fields.photoKey} size={44} />
          <Stack grow gap="xs">
            <Text variant="large" weight="semibold" numberOfLines={2}>
              {customerName}
            </Text>
            {customerPhone ? (
              <Text variant="small" color="muted">
                {customerPhone}
              </Text>
            ) : null}
          </Stack>
          <Icon name="chevron-right" color="muted" />
        </Inline>
      </Tap>
      <Stack gap="xs">
        <Text variant="small" color="muted">
          {t(`loans.balance.${kind}`, {day: closedOn})}
        </Text>
        <Inline wrap justify="space-between">
          <BigFigure>{money(amount)}</BigFigure>
          <Stack>
            <StatusPill loan={loan.state} />
          </Stack>
        </Inline>
      </Stack>
      {closedOn === null && <Running loan={loan} />}
      {loan.state.sale && <Sold {...loan.state.sale} />}
    </Card>
  );
}

const styles = StyleSheet.create({customer: {minHeight: size.target}});
