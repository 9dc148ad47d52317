import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {addDays, laterOf} from '@core/dates';
import {settlementBill} from '@core/loans';
import {present} from '@/lib/present';
import {useFormat} from '@/lib/useFormat';
import type {ScreenProps} from '@/navigation/routes';
import {useCounter, usePagedQuery, useStoreQuery} from '@/session/hooks';
import {overdueBefore, type LoanSummary} from '@/store';
import {CheckRow, Chip, DayBox, Inline, Page, PagedList, Segments, Stack, toast} from '@/ui';
import {earliestLastDay, MOST_NOTICES, type NoticeBatch} from '../actions';
import {noticeCandidates} from '../queries';

const KINDS = ['overdue', 'auction'] as const;
const USUAL_DAYS_TO_PAY = 14;

export function NoticesScreen({navigation}: ScreenProps<'Notices'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const {branch, settings, today} = useCounter();
  const [kind, setKind] = useState<NoticeBatch['kind']>('overdue');
  const [pickedDay, setPickedDay] = useState(addDays(today, USUAL_DAYS_TO_PAY));
  const [withoutNotice, setWithoutNotice] = useState(false);
  const [loanIds, setLoanIds] = useState<string[]>([]);

  const earliest = earliestLastDay(today, settings);
  const lastDay = laterOf(pickedDay, earliest);
  const wanted = {branchId: branch.id, dueBefore: overdueBefore(today, settings.graceDays), kind, withoutNotice};
  const loans = usePagedQuery(noticeCandidates, wanted);
  const {data: batch = []} = useStoreQuery(noticeCandidates, wanted, {offset: 0, limit: MOST_NOTICES + 1});

  function choose(ids: string[]) {
    if (ids.length > MOST_NOTICES) {
      toast.info(t('paper.notices.tooMany', {most: MOST_NOTICES}));
    }
    setLoanIds(ids.slice(0, MOST_NOTICES));
  }

  const row = ({id, number, customerName, state}: LoanSummary) => (
    <CheckRow
      title={customerName}
      subtitle={present([
        number,
        t('paper.notices.due', {date: state.dueDate}),
        state.lastNoticeOn && t('paper.notices.lastNotice', {date: state.lastNoticeOn}),
      ]).join('\n')}
      value={format.money(settlementBill(state, today).total)}
      checked={loanIds.includes(id)}
      onChange={checked => choose(checked ? [...loanIds, id] : loanIds.filter(other => other !== id))}
    />
  );

  const header = (
    <Stack>
      <Segments
        label={t('paper.notices.kind')}
        options={KINDS.map(value => ({value, label: t(`paper.wording.${value}Notice`)}))}
        value={kind}
        onChange={setKind}
      />
      <DayBox label={t('paper.lastDay')} value={lastDay} earliest={earliest} onChange={setPickedDay} />
      <Inline wrap justify="space-between">
        <Chip
          label={t('paper.notices.withoutNotice')}
          chosen={withoutNotice}
          onPress={() => setWithoutNotice(!withoutNotice)}
        />
        {loanIds.length === 0 ? (
          <Chip
            icon="check-all"
            label={t('paper.notices.chooseAll')}
            onPress={() => choose(batch.map(loan => loan.id))}
          />
        ) : (
          <Chip icon="close" label={t('common.clear')} onPress={() => choose([])} />
        )}
      </Inline>
    </Stack>
  );

  return (
    <Page
      root
      title={t('paper.notices.title')}
      scroll={false}
      action={
        loanIds.length > 0 && {
          label: t('paper.notices.write', {count: loanIds.length}),
          onPress: () => navigation.navigate('NoticeLetters', {kind, lastDay, loanIds}),
        }
      }>
      <PagedList
        query={loans}
        keyOf={loan => loan.id}
        renderRow={row}
        header={header}
        empty={{icon: 'email-check-outline', title: t('paper.notices.none')}}
      />
    </Page>
  );
}
