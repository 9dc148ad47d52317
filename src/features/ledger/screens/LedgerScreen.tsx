import {useTranslation} from 'react-i18next';
import type {Day} from '@core/dates';
import type {ScreenProps} from '@/navigation/routes';
import {useCounter, usePagedQuery, useStoreQuery} from '@/session/hooks';
import {ledgerDay} from '@/store';
import {Loaded, Page, PagedList, Stack} from '@/ui';
import {DayFigures} from '../components/DayFigures';
import {DayStepper} from '../components/DayStepper';
import {DrawerRows} from '../components/DrawerRows';
import {LineRow} from '../components/LineRow';
import {RemovedEntries} from '../components/RemovedEntries';
import {ledgerLines} from '../queries';

export function LedgerScreen({route, navigation}: ScreenProps<'Ledger'>) {
  const {t} = useTranslation();
  const {branch, branches, today, isOn} = useCounter();
  const day = route.params?.day ?? today;
  const balance = useStoreQuery(ledgerDay, branch.id, day);
  const lines = usePagedQuery(ledgerLines, branch.id, day);
  // Today is left unnamed, so that the page turns at midnight.
  const show = (chosen: Day) => navigation.setParams({day: chosen === today ? undefined : chosen});
  const hasBranches = branches.length > 1;
  return (
    <Page
      root
      scroll={false}
      title={t('navigation.ledger')}
      subtitle={hasBranches ? branch.fields.name : undefined}
      buttons={[
        day !== today && {icon: 'calendar-today', label: t('ledger.backToToday'), onPress: () => show(today)},
        hasBranches &&
          isOn('transfers') && {
            icon: 'swap-horizontal',
            label: t('cash.transfer.title'),
            onPress: () => navigation.navigate('Transfers'),
          },
      ]}
      top={<DayStepper day={day} onChange={show} />}
      action={
        day <= today && {
          label: t('ledger.entry.add'),
          icon: 'plus',
          onPress: () => navigation.navigate('NewEntry', {day: route.params?.day}),
        }
      }>
      <PagedList
        query={lines}
        scrollKey={day}
        keyOf={line => String(line.key)}
        sectionOf={() => ({title: t('ledger.entries')})}
        renderRow={line => <LineRow line={line} closedAt={balance.data?.close?.updatedAt} />}
        header={
          <Loaded query={balance}>
            {figures => (
              <Stack>
                <DayFigures figures={figures} />
                <DrawerRows figures={figures} />
              </Stack>
            )}
          </Loaded>
        }
        footer={<RemovedEntries day={day} />}
        empty={{
          icon: 'book-open-outline',
          title: t('ledger.none'),
          message: t(day === today ? 'ledger.noneToday' : 'ledger.noneThen'),
        }}
      />
    </Page>
  );
}
