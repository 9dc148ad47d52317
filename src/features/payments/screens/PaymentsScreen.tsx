import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {addDays, earlierOf, laterOf, startOfMonth} from '@core/dates';
import {dayName} from '@/lib/cashWords';
import {present} from '@/lib/present';
import {useFormat} from '@/lib/useFormat';
import {useKeptChoice} from '@/lib/useKeptChoice';
import type {ScreenProps} from '@/navigation/routes';
import {useCounter, usePagedQuery, useStoreQuery} from '@/session/hooks';
import {EARLIEST_DAY} from '@/store';
import {Chip, DayBox, FilterChips, Inline, Page, PagedList, Pair, Stack, type EmptyProps} from '@/ui';
import {NarrowingSheet, type Narrowing} from '../components/NarrowingSheet';
import {PaymentRow} from '../components/PaymentRow';
import {PaymentTotals} from '../components/PaymentTotals';
import {hasPayments, paymentsPage} from '../queries';

const PERIODS = ['all', 'today', 'week', 'month', 'dates'] as const;

export function PaymentsScreen({navigation}: ScreenProps<'Payments'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const {branch, branches, today, nameOf} = useCounter();
  const [period, setPeriod] = useKeptChoice('paymentPeriod', ['week', ...PERIODS]);
  const [dates, setDates] = useState({from: today, to: today});
  const [narrowing, narrow] = useState<Narrowing>({});
  const [choosing, setChoosing] = useState(false);
  const spans = {
    week: {from: addDays(today, -6)},
    today: {from: today},
    month: {from: startOfMonth(today)},
    dates,
    all: {from: EARLIEST_DAY},
  };
  const filter = {branchId: branch.id, ...spans[period], ...narrowing};
  const payments = usePagedQuery(paymentsPage, filter);
  const everPaid = useStoreQuery(hasPayments, branch.id).data;

  const {method, staffId} = narrowing;
  const narrowedBy = present([
    method && {label: t(`common.method.${method}`), onPress: () => narrow({staffId})},
    staffId && {label: nameOf(staffId), onPress: () => narrow({method})},
  ]);
  function showAll() {
    setPeriod('all');
    narrow({});
  }
  const empty: EmptyProps = !everPaid
    ? {
        icon: 'receipt-text-outline',
        title: t('payments.none'),
        message: t('payments.noneHint'),
        action: {label: t('payments.findLoan'), onPress: () => navigation.navigate('Search')},
      }
    : {
        icon: 'filter-outline',
        title: t(narrowedBy.length > 0 ? 'payments.noMatch' : 'payments.noneInPeriod'),
        action: {label: t('payments.showAll'), onPress: showAll},
      };

  const header = (
    <Stack>
      {period === 'dates' && (
        <Pair>
          <DayBox
            label={t('payments.from')}
            value={dates.from}
            latest={today}
            onChange={from => setDates({from, to: laterOf(from, dates.to)})}
          />
          <DayBox
            label={t('payments.to')}
            value={dates.to}
            latest={today}
            onChange={to => setDates({from: earlierOf(dates.from, to), to})}
          />
        </Pair>
      )}
      {narrowedBy.length > 0 && (
        <Inline wrap>
          {narrowedBy.map(chip => (
            <Chip key={chip.label} icon="close" {...chip} />
          ))}
        </Inline>
      )}
      <PaymentTotals filter={filter} />
    </Stack>
  );
  const periods = PERIODS.map(value => ({value, label: t(`payments.period.${value}`)}));
  return (
    <Page
      root
      scroll={false}
      title={t('navigation.payments')}
      subtitle={branches.length > 1 ? branch.fields.name : undefined}
      buttons={[
        {
          icon: 'filter-outline',
          label: t('payments.filter'),
          badge: narrowedBy.length,
          onPress: () => setChoosing(true),
        },
      ]}
      top={<FilterChips label={t('payments.period.label')} options={periods} value={period} onChange={setPeriod} />}>
      <PagedList
        query={payments}
        scrollKey={JSON.stringify(filter)}
        keyOf={payment => payment.recordId}
        sectionOf={({day}) => ({title: dayName(t, format, day.date, today), note: format.money(day.total)})}
        renderRow={payment => <PaymentRow payment={payment} />}
        header={header}
        empty={everPaid !== undefined && empty}
      />
      {choosing && <NarrowingSheet value={narrowing} onChange={narrow} onClose={() => setChoosing(false)} />}
    </Page>
  );
}
