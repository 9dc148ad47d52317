import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {figuresOn} from '@core/loans';
import {present} from '@/lib/present';
import {useFormat} from '@/lib/useFormat';
import type {ScreenProps} from '@/navigation/routes';
import {useCounter, usePagedQuery, useStoreQuery} from '@/session/hooks';
import {CheckRow, Chip, Icon, Inline, Page, PagedList, Row, toast} from '@/ui';
import {MOST_FORFEITS} from '../actions';
import {ForfeitQuestion} from '../components/ForfeitQuestion';
import {forfeitCandidates, readyToForfeit, type ForfeitCandidate} from '../queries';

export function ForfeitsScreen({navigation}: ScreenProps<'Forfeits'>) {
  const {t} = useTranslation();
  const {money} = useFormat();
  const {branch, today} = useCounter();
  const [loanIds, setLoanIds] = useState<string[]>([]);
  const [asking, setAsking] = useState(false);
  const candidates = usePagedQuery(forfeitCandidates, branch.id, today);
  const {data: ready = []} = useStoreQuery(readyToForfeit, branch.id, today);

  function toggle(loanId: string, checked: boolean) {
    if (checked && loanIds.length >= MOST_FORFEITS) {
      toast.info(t('events.refusal.loanCount', {most: MOST_FORFEITS}));
    } else {
      setLoanIds(checked ? [...loanIds, loanId] : loanIds.filter(other => other !== loanId));
    }
  }

  function rowOf({loan: {id, number, customerName, dueDate, state, needsUpdate}, bar}: ForfeitCandidate) {
    const lastNotice = state.lastNoticeOn && t('paper.notices.lastNotice', {date: state.lastNoticeOn});
    const lines = [number, t('loans.row.due', {day: dueDate}), bar ? t(`auctions.bar.${bar.reason}`, bar) : lastNotice];
    const row = {
      title: customerName,
      subtitle: present(lines).join('\n'),
      value: needsUpdate ? t('loans.row.needsUpdate') : money(figuresOn(state, today).settlement),
    };
    const checked = loanIds.includes(id);
    // One that was barred after it was ticked keeps its box, so that it can be taken out.
    return bar && !checked ? (
      <Row
        {...row}
        leading={<Icon name="cancel" size={24} color={bar.reason === 'onHold' ? 'danger' : 'warning'} />}
        chevron={false}
        onPress={() => navigation.navigate('Loan', {loanId: id})}
      />
    ) : (
      <CheckRow {...row} checked={checked} onChange={now => toggle(id, now)} />
    );
  }

  const count = loanIds.length;
  const chooser =
    count > 0 ? (
      <Chip icon="close" label={t('common.clear')} onPress={() => setLoanIds([])} />
    ) : (
      ready.length > 0 && (
        <Chip
          icon="check-all"
          label={t('auctions.forfeit.chooseReady', {count: ready.length})}
          onPress={() => setLoanIds(ready)}
        />
      )
    );
  return (
    <Page
      root
      title={t('auctions.forfeit.title')}
      scroll={false}
      action={
        count > 0 && {label: t('auctions.forfeit.submit', {count}), icon: 'gavel', onPress: () => setAsking(true)}
      }>
      <PagedList
        query={candidates}
        keyOf={({loan}) => loan.id}
        renderRow={rowOf}
        header={chooser && <Inline>{chooser}</Inline>}
        empty={{icon: 'gavel', title: t('auctions.forfeit.none'), message: t('auctions.forfeit.noneHint')}}
      />
      {asking && (
        <ForfeitQuestion
          loanIds={loanIds}
          onClose={() => setAsking(false)}
          onDone={() => {
            setAsking(false);
            setLoanIds([]);
          }}
        />
      )}
    </Page>
  );
}
