import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useCrashReport} from '@/lib/useCrashReport';
import {useFormat} from '@/lib/useFormat';
import {useServices} from '@/lib/useServices';
import {useRoutes, type ScreenProps} from '@/navigation/routes';
import {ReminderInvitation, useAlerts, useReminders} from '@/parts/alerts';
import {useCounter} from '@/session/hooks';
import {seenAlertsFact, writeFact, type Alert} from '@/store';
import {Notice, Page, PagedList, Row, RowGroup} from '@/ui';
import {digestText} from '../planReminders';

function AlertRow({alert}: {alert: Alert}) {
  const {t} = useTranslation();
  const format = useFormat();
  const routes = useRoutes();
  const {nameOf} = useCounter();
  switch (alert.kind) {
    case 'reminders':
      return (
        <Row
          icon="calendar-clock-outline"
          title={digestText(alert)}
          subtitle={format.day(alert.day)}
          onPress={() => routes.navigate('Due')}
        />
      );
    case 'forfeit':
      return (
        <Row
          icon="gavel"
          title={t('alerts.forfeited', {number: alert.number})}
          subtitle={format.dayAndTime(alert.at)}
          onPress={() => routes.navigate('Loan', {loanId: alert.loanId})}
        />
      );
    case 'pinLockout':
      return (
        <Row
          icon="lock-alert-outline"
          title={t('alerts.lockedOut', {name: nameOf(alert.staffId)})}
          subtitle={format.dayAndTime(alert.at)}
        />
      );
  }
}

export function AlertsScreen({navigation}: ScreenProps<'Alerts'>) {
  const {t} = useTranslation();
  const {otherApps} = useServices();
  const report = useCrashReport();
  const {shift} = useCounter();
  const {permission} = useReminders();
  const {recent, attention, longUnsent} = useAlerts();
  const listed = recent.data;

  useEffect(() => {
    if (listed) {
      const ids = listed.map(({id}) => id);
      shift.shop.store.transact(tx => writeFact(tx, seenAlertsFact(shift.staffId), ids)).catch(report);
    }
  }, [listed, report, shift]);

  const quiet = attention + longUnsent === 0;
  const header = (
    <>
      <ReminderInvitation />
      {permission === 'denied' && (
        <Notice
          icon="bell-off-outline"
          message={t('alerts.denied')}
          actions={[{label: t('alerts.openSettings'), onPress: () => otherApps.settings()}]}
        />
      )}
      <RowGroup>
        {attention > 0 && (
          <Row
            icon="alert-outline"
            color="warning"
            title={t('alerts.attention', {count: attention})}
            onPress={() => navigation.navigate('NeedsAttention')}
          />
        )}
        {longUnsent > 0 && (
          <Row
            icon="cloud-alert-outline"
            color="warning"
            title={t('alerts.unsent', {count: longUnsent})}
            onPress={() => navigation.navigate('Sync')}
          />
        )}
      </RowGroup>
    </>
  );
  return (
    <Page title={t('alerts.title')} scroll={false}>
      <PagedList
        query={recent}
        header={header}
        keyOf={alert => alert.id}
        renderRow={alert => <AlertRow alert={alert} />}
        empty={quiet && {icon: 'bell-check-outline', title: t('alerts.none'), message: t('alerts.noneHint')}}
      />
    </Page>
  );
}
