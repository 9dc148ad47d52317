import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {billFor} from '@core/loans';
import {useFormat} from '@/lib/useFormat';
import {useRoutes} from '@/navigation/routes';
import {useContact} from '@/parts/customer';
import {LoanRow} from '@/parts/loan';
import {useCounter} from '@/session/hooks';
import type {LoanSummary} from '@/store';
import {space} from '@/theme';
import {Button, IconButton, Inline, Stack, Text, useHasRoom} from '@/ui';

export const DueRow = memo(function AnyDueLoan({loan}: {loan: LoanSummary}) {
  const {t} = useTranslation();
  const {shortDay} = useFormat();
  const roomy = useHasRoom();
  const {today} = useCounter();
  const routes = useRoutes();
  const {id: loanId, customerName: name, customerPhone, state} = loan;
  const {call} = useContact(customerPhone);
  return (
    <>
      <LoanRow loan={loan} />
      <Inline wrap gap="xs" justify="flex-end" style={styles.foot}>
        <Stack gap="xs" style={[styles.figures, roomy && styles.beside]}>
          {!loan.needsUpdate && (
            <Text variant="label" tabular>
              {t('home.due.interest', {amount: billFor(state, today).total})}
            </Text>
          )}
          {state.lastReminderOn && (
            <Text variant="caption" color="muted">
              {t('home.due.reminded', {day: shortDay(state.lastReminderOn)})}
            </Text>
          )}
        </Stack>
        <Inline gap="xs" style={styles.buttons}>
          {customerPhone !== '' && (
            <IconButton icon="phone-outline" label={t('home.due.call', {name})} onPress={call} />
          )}
          <IconButton
            icon="message-text-outline"
            label={t('home.due.remind', {name})}
            onPress={() => routes.navigate('Remind', {loanId})}
          />
          <Button
            variant="tonal"
            label={t('home.due.takeBriefly')}
            spokenLabel={t('home.due.take', {name})}
            onPress={() => routes.navigate('TakePayment', {loanId})}
          />
        </Inline>
      </Inline>
    </>
  );
});

const styles = StyleSheet.create({
  figures: {flexGrow: 1, maxWidth: '100%', gap: 0},
  beside: {flexBasis: '33%'},
  buttons: {gap: 2},
  foot: {marginTop: -space.sm, paddingLeft: space.lg, paddingRight: space.md, paddingBottom: space.sm},
});
