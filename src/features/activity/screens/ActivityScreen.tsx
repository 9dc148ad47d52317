import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {dayAt} from '@core/dates';
import {useFormat} from '@/lib/useFormat';
import {useRoutes, type Routes, type ScreenProps} from '@/navigation/routes';
import {useCounter, usePagedQuery} from '@/session/hooks';
import {Empty, FilterChips, Page, PagedList} from '@/ui';
import {EntrySheet} from '../components/EntrySheet';
import {LogEntry} from '../components/LogEntry';
import {activityLog, type LoggedAction} from '../queries';
import {useLogWords} from '../useLogWords';

const FILTERS = ['all', 'corrections', 'cash', 'customers', 'shop', 'access'] as const;

function Log({loanId, customerId, staffId}: NonNullable<Routes['Activity']>) {
  const {t} = useTranslation();
  const format = useFormat();
  const routes = useRoutes();
  const words = useLogWords();
  const {visibleBranchIds: branchIds, branch, today} = useCounter();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const [opened, setOpened] = useState<LoggedAction | null>(null);
  const log = usePagedQuery(activityLog, {
    branchIds,
    loanId,
    customerId,
    staffId,
    topic: filter === 'all' ? undefined : filter,
  });
  const oldest = log.data?.pages.at(-1)?.at(-1);
  const linkedLoan = loanId ? null : opened?.loan;

  function sectionOf({updatedAt}: LoggedAction) {
    const day = dayAt(Date.parse(updatedAt), branch.fields.timeZone);
    return {title: day === today ? t('common.today') : format.longDay(day)};
  }
  function openLoan(id: string) {
    setOpened(null);
    routes.navigate('Loan', {loanId: id});
  }

  return (
    <Page
      title={t('activity.title')}
      subtitle={staffId && words.nameOf(staffId)}
      scroll={false}
      top={
        !loanId &&
        !customerId && (
          <FilterChips
            label={t('staff.show')}
            options={FILTERS.map(value => ({value, label: t(`activity.filter.${value}`)}))}
            value={filter}
            onChange={setFilter}
          />
        )
      }>
      <PagedList
        look="bare"
        query={log}
        scrollKey={filter}
        keyOf={action => action.actionId}
        sectionOf={sectionOf}
        renderRow={action => (
          <LogEntry action={action} words={words} last={action === oldest} onPress={() => setOpened(action)} />
        )}
        empty={{icon: 'history', title: t('activity.none'), message: t('activity.noneHint')}}
      />
      {opened && (
        <EntrySheet
          action={opened}
          words={words}
          link={
            linkedLoan && {label: t('activity.openLoan'), variant: 'secondary', onPress: () => openLoan(linkedLoan.id)}
          }
          onClose={() => setOpened(null)}
        />
      )}
    </Page>
  );
}

export function ActivityScreen({route: {params = {}}}: ScreenProps<'Activity'>) {
  const {t} = useTranslation();
  const {may} = useCounter();
  return params.loanId || params.customerId || may('oversee') ? (
    <Log {...params} />
  ) : (
    <Page title={t('activity.title')}>
      <Empty icon="lock-outline" title={t('session.notAllowed')} />
    </Page>
  );
}
