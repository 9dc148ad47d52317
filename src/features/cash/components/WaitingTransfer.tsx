import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {TransferRow} from '@/parts/cash';
import {useAction, useCounter} from '@/session/hooks';
import type {Transfer} from '@/store';
import {space} from '@/theme';
import {Button, Confirmation, Inline, RowGroup, toast} from '@/ui';
import {receiveCash} from '../actions';

/** Settling a transfer cannot be undone, so it asks first. */
export function WaitingTransfer({transfer}: {transfer: Transfer}) {
  const {t} = useTranslation();
  const {branch} = useCounter();
  const {amount, toBranchId} = transfer.sent.fields;
  const incoming = toBranchId === branch.id;
  const act = incoming ? 'accept' : 'takeBack';
  const [asking, setAsking] = useState(false);
  const receive = useAction(receiveCash, {onDone: () => toast.success(t('cash.transfer.received', {amount}))});
  return (
    <RowGroup>
      <TransferRow transfer={transfer} />
      <Inline justify="flex-end" style={styles.foot}>
        <Button
          variant={incoming ? 'primary' : 'secondary'}
          label={t(`cash.${act}.button`)}
          onPress={() => setAsking(true)}
        />
        <Confirmation
          open={asking}
          title={t(`cash.${act}.question`)}
          message={t(`cash.${act}.hint`)}
          confirmLabel={t(`cash.${act}.confirm`, {amount})}
          busy={receive.busy}
          onConfirm={() => receive.run({transferId: transfer.sent.id})}
          onClose={() => setAsking(false)}
        />
      </Inline>
    </RowGroup>
  );
}

const styles = StyleSheet.create({foot: {paddingHorizontal: space.lg, paddingVertical: space.sm}});
