import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {present} from '@/lib/present';
import type {Navigation, ScreenProps} from '@/navigation/routes';
import {useAction, useCounter, usePagedQuery} from '@/session/hooks';
import {needingAttention, type Concern, type Outline} from '@/store';
import {Confirmation, Page, PagedList, Text, toast, type ButtonProps, type Optional} from '@/ui';
import {acknowledge, discardRefused, retryRefused} from '../actions';
import {ConcernCard} from '../components/ConcernCard';
import {useOutlineWords} from '../useOutlineWords';

// One action must fit in one push.
const MOST_SEEN_AT_ONCE = 500;

/** Opens the screen on which a record can be looked at and corrected. */
function opener({navigate}: Pick<Navigation, 'navigate'>, {type, id, loan, date, deleted, movesValue}: Outline) {
  return (
    (loan && (() => navigate('Loan', {loanId: loan.id}))) ||
    (type === 'customer' && !deleted && (() => navigate('Customer', {customerId: id}))) ||
    (type === 'branch' && (() => navigate('Branches'))) ||
    (type === 'staff' && (() => navigate('Staff'))) ||
    (movesValue && date !== null && (() => navigate('Ledger', {day: date})))
  );
}

export function NeedsAttentionScreen({navigation}: ScreenProps<'NeedsAttention'>) {
  const {t} = useTranslation();
  const {visibleBranchIds, branch, may, shift} = useCounter();
  const wordsFor = useOutlineWords();
  const concerns = usePagedQuery(needingAttention, {branchIds: visibleBranchIds, oversees: may('oversee')});
  const [discarding, setDiscarding] = useState<Outline | null>(null);
  const see = useAction(acknowledge);
  const retry = useAction(retryRefused, {onDone: () => toast.info(t('sync.attention.retrying'))});
  const discard = useAction(discardRefused, {onDone: () => setDiscarding(null)});
  const canClear = shift.shop.identity.kind === 'owner';
  const onlyToSee = (concerns.data?.pages.flat() ?? [])
    .filter(({kind}) => canClear && (kind === 'flagged' || kind === 'clockWrong'))
    .slice(0, MOST_SEEN_AT_ONCE);

  function remediesFor(concern: Concern): Optional<ButtonProps>[] {
    const {about, subjectId, branchId} = concern;
    // The ledger shows the present branch only, and the shop's set-up is the owner's.
    const within = about.movesValue ? branchId === branch.id : about.type === 'customer' || may('manageStaff');
    const onPress = (about.loan !== null || within) && opener(navigation, about);
    const open = onPress && {label: t('sync.attention.open'), onPress};
    if (concern.kind === 'refused') {
      return [
        {label: t('common.discard'), onPress: () => setDiscarding(about)},
        open,
        {label: t('common.retry'), onPress: () => retry.run(subjectId)},
      ];
    }
    if (concern.kind === 'duplicate') {
      const pair = {customerId: about.id, otherId: concern.otherId};
      return [
        {
          label: t('sync.attention.correct'),
          onPress: () => navigation.navigate('CustomerForm', {customerId: about.id}),
        },
        {label: t('sync.attention.merge'), onPress: () => navigation.navigate('MergeCustomers', pair)},
      ];
    }
    if (concern.kind === 'anomaly' && concern.anomaly.kind === 'overpaid' && about.loan) {
      const credit = {loanId: about.loan.id, targetId: subjectId};
      const label = t('sync.refund.action', {amount: concern.anomaly.amount});
      return [open, {label, onPress: () => navigation.navigate('Refund', credit)}];
    }
    return [open, canClear && {label: t('sync.attention.seen'), onPress: () => see.run([concern])}];
  }

  return (
    <Page
      title={t('sync.attention.title')}
      scroll={false}
      action={
        onlyToSee.length > 1 && {
          label: t('sync.attention.seenAll', {total: onlyToSee.length}),
          icon: 'check-all',
          busy: see.busy,
          onPress: () => see.run(onlyToSee),
        }
      }>
      <PagedList<Concern>
        look="spaced"
        query={concerns}
        keyOf={concern => concern.subjectId + (concern.kind === 'anomaly' ? concern.anomaly.kind : concern.kind)}
        renderRow={concern => <ConcernCard concern={concern} remedies={present(remediesFor(concern))} />}
        empty={{icon: 'check-circle-outline', title: t('sync.attention.none'), message: t('sync.attention.noneHint')}}
      />
      {discarding && (
        <Confirmation
          danger
          title={t('sync.discard.title')}
          message={t(discarding.movesValue ? 'sync.discard.cash' : 'sync.discard.plain')}
          confirmLabel={t('common.discard')}
          busy={discard.busy}
          onConfirm={() => discard.run(discarding.actionId)}
          onClose={() => setDiscarding(null)}>
          <Text weight="semibold">{present(Object.values(wordsFor(discarding))).join('\n')}</Text>
        </Confirmation>
      )}
    </Page>
  );
}
