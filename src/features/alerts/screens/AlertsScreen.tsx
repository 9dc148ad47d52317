import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {dayName} from '@/lib/cashWords';
import {useCrashReport} from '@/lib/useCrashReport';
import {useFormat} from '@/lib/useFormat';
import {useServices} from '@/lib/useServices';
import {useRoutes, type ScreenProps} from '@/navigation/routes';
import {ReminderInvitation, useAlerts, useReminders} from '@/parts/alerts';
import {useCounter} from '@/session/hooks';
import {seenAlertsFact, writeFact, type Alert} from '@/store';
import type {Tone} from '@/theme';
import {Icon, Notice, Page, PagedList, Row, RowGroup, type IconName} from '@/ui';
import {digestText} from '../planReminders';

function AlertRow({alert, isNew}: {alert: Alert; isNew: boolean}) {
  const {t} = useTranslation();
  const format = useFormat();
  const routes = useRoutes();
  const {nameOf, today} = useCounter();
  const mark = (name: IconName, tone: Tone) => <Icon name={name} size={22} color={isNew ? tone : 'muted'} />;
  switch (alert.kind) {
    case 'reminders':
      return (
        <Row
          leading={alert.overdue > 0 ? mark('clock-alert-outline', 'danger') : mark('calendar-clock-outline', 'info')}
          title={digestText(alert)}
          subtitle={dayName(t, format, alert.day, today)}
          onPress={() => routes.navigate('Due')}
        />
      );
    case 'forfeit':
      return (
        <Row
          leading={mark('gavel', 'warning')}
          title={t('alerts.forfeited', {number: alert.number})}
          subtitle={format.dayAndTime(alert.at)}
          onPress={() => routes.navigate('Loan', {loanId: alert.loanId})}
        />
      );
    case 'pinLockout':
      return (
        <Row
          leading={mark('lock-alert-outline', 'danger')}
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
  const {recent, seen, attention, longUnsent} = useAlerts();
  // Opening the list marks all of it as seen, so what was new is remembered from before.
  const [seenBefore, setSeenBefore] = useState(seen);
  if (seen && !seenBefore) {
    setSeenBefore(seen);
  }
  const listed = seenBefore && recent.data;
  const isNew = ({id}: Alert) => !seenBefore?.includes(id);
  const newFirst = listed && [...listed.filter(isNew), ...listed.filter(alert => !isNew(alert))];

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
        query={{...recent, data: newFirst}}
        header={header}
        keyOf={alert => alert.id}
        sectionOf={alert => ({title: t(isNew(alert) ? 'alerts.new' : 'alerts.earlier')})}
        renderRow={alert => <AlertRow alert={alert} isNew={isNew(alert)} />}
        empty={quiet && {icon: 'bell-check-outline', title: t('alerts.none'), message: t('alerts.noneHint')}}
      />
    </Page>
  );
}
