import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {billFor} from '@core/loans';
import {useRoutes} from '@/navigation/routes';
import {useContact} from '@/parts/customer';
import {LoanRow} from '@/parts/loan';
import {useCounter} from '@/session/hooks';
import type {LoanSummary} from '@/store';
import {space} from '@/theme';
import {IconButton, Inline, Stack, Text} from '@/ui';

export const DueRow = memo(function AnyDueLoan({loan}: {loan: LoanSummary}) {
  const {t} = useTranslation();
  const {today} = useCounter();
  const routes = useRoutes();
  const {id: loanId, customerName: name, customerPhone, state} = loan;
  const {call} = useContact(customerPhone);
  return (
    <>
      <LoanRow loan={loan} />
      <Inline wrap gap="xs" justify="flex-end" style={styles.foot}>
        <Stack gap="xs" style={styles.figures}>
          {!loan.needsUpdate && (
            <Text variant="label" tabular>
              {t('home.due.interest', {amount: billFor(state, today).total})}
            </Text>
          )}
          {state.lastReminderOn && (
            <Text variant="caption" color="muted">
              {t('home.due.reminded', {day: state.lastReminderOn})}
            </Text>
          )}
        </Stack>
        <Inline gap="xs">
          {customerPhone !== '' && (
            <IconButton icon="phone-outline" label={t('home.due.call', {name})} onPress={call} />
          )}
          <IconButton
            icon="message-text-outline"
            label={t('home.due.remind', {name})}
            onPress={() => routes.navigate('Remind', {loanId})}
          />
          <IconButton
            icon="cash-plus"
            variant="tonal"
            label={t('home.due.take', {name})}
            onPress={() => routes.navigate('TakePayment', {loanId})}
          />
        </Inline>
      </Inline>
    </>
  );
});

const styles = StyleSheet.create({
  figures: {flexGrow: 1},
  foot: {marginTop: -space.sm, paddingLeft: space.lg, paddingRight: space.md, paddingBottom: space.sm},
});
