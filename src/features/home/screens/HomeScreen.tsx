import {useContext, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '@/lib/useFormat';
import {useKeptChoice} from '@/lib/useKeptChoice';
import {useRoutes, type ScreenProps} from '@/navigation/routes';
import {ReminderInvitation, useAlerts, useReminders} from '@/parts/alerts';
import {useCounter, useStoreQuery} from '@/session/hooks';
import {Covered, Inline, Loaded, Page, Row, RowGroup, Section, Shortcut} from '@/ui';
import {DueRow} from '../components/DueRow';
import {HomeFigures} from '../components/HomeFigures';
import {dueLoans, dueSpans} from '../queries';

const FIRST_FEW = {offset: 0, limit: 4};
const FIGURES = ['shown', 'hidden'] as const;

/** A tapped alert leads to the due list, once someone has unlocked the phone. */
function FollowAlert() {
  const routes = useRoutes();
  const {tapped, settleTap} = useReminders();
  const locked = useContext(Covered);
  useEffect(() => {
    if (tapped && !locked) {
      settleTap();
      routes.navigate('Due');
    }
  }, [locked, routes, settleTap, tapped]);
  return null;
}

export function HomeScreen({navigation}: ScreenProps<'Home'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const {settings, branch, today} = useCounter();
  const [figures, setFigures] = useKeptChoice('home.figures', FIGURES);
  const hidden = figures === 'hidden';
  const due = useStoreQuery(dueLoans, branch.id, dueSpans(today, settings).all, FIRST_FEW);
  const {newCount} = useAlerts();

  return (
    <Page
      root
      title={settings.name}
      subtitle={`${branch.fields.name} · ${format.day(today)}`}
      buttons={[
        {icon: 'bell-outline', label: t('alerts.title'), badge: newCount, onPress: () => navigation.navigate('Alerts')},
      ]}
      action={{icon: 'plus', label: t('navigation.newLoan'), onPress: () => navigation.navigate('NewLoan')}}>
      <RowGroup>
        <Row
          icon="magnify"
          color="muted"
          chevron={false}
          title={t('home.search')}
          onPress={() => navigation.navigate('Search')}
        />
      </RowGroup>
      <HomeFigures hidden={hidden} onToggleHidden={() => setFigures(hidden ? 'shown' : 'hidden')} />
      <Inline align="flex-start">
        <Shortcut icon="qrcode-scan" label={t('home.scan')} onPress={() => navigation.navigate('Scan')} />
        <Shortcut
          icon="calculator-variant-outline"
          label={t('home.quote')}
          onPress={() => navigation.navigate('Calculator')}
        />
        <Shortcut
          icon="account-plus-outline"
          label={t('home.addCustomer')}
          onPress={() => navigation.navigate('CustomerForm')}
        />
        <Shortcut
          icon="receipt-text-outline"
          label={t('navigation.payments')}
          onPress={() => navigation.navigate('Payments')}
        />
      </Inline>
      <Section
        title={t('home.due.title')}
        action={{label: t('common.seeAll'), onPress: () => navigation.navigate('Due')}}>
        {/* Other customers' names and debts are for the eye to hide too. */}
        {!hidden && (
          <Loaded
            query={due}
            empty={{icon: 'calendar-check-outline', title: t('home.due.none'), message: t('home.due.noneHint')}}>
            {loans => (
              <RowGroup>
                {loans.map(loan => (
                  <DueRow key={loan.id} loan={loan} />
                ))}
              </RowGroup>
            )}
          </Loaded>
        )}
      </Section>
      <ReminderInvitation />
      <FollowAlert />
    </Page>
  );
}
