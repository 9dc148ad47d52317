import {useTranslation} from 'react-i18next';
import {nameIn} from '@/lib/nameIn';
import {present} from '@/lib/present';
import {useFormat} from '@/lib/useFormat';
import {useCounter} from '@/session/hooks';
import type {Transfer} from '@/store';
import {Pill, Row} from '@/ui';

const TONES = {inTransit: 'warning', accepted: 'success', takenBack: 'muted'} as const;

function stageOf({sent, taken}: Transfer) {
  if (!taken) {
    return 'inTransit';
  }
  return taken.fields.branchId === sent.fields.branchId ? 'takenBack' : 'accepted';
}

/** A transfer as the present branch sees it. */
export function TransferRow({transfer, onPress}: {transfer: Transfer; onPress?(): void}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {branch, branches, nameOf} = useCounter();
  const {sent, taken} = transfer;
  const {branchId, toBranchId, amount, note} = sent.fields;
  const incoming = toBranchId === branch.id;
  const other = nameIn(branches, incoming ? branchId : toBranchId) ?? '';
  const stage = stageOf(transfer);
  const {updatedAt, staffId} = taken ?? sent;
  return (
    <Row
      icon={incoming ? 'arrow-bottom-left' : 'arrow-top-right'}
      title={t(incoming ? 'cash.transfer.from' : 'cash.transfer.to', {branch: other})}
      subtitle={present([format.dayAndTime(updatedAt), nameOf(staffId), note]).join('\n')}
      value={format.money(amount)}
      trailing={<Pill label={t(`cash.transfer.${stage}`)} tone={TONES[stage]} />}
      onPress={onPress}
    />
  );
}
