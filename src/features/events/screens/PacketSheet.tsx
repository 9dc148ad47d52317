import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {recordRules} from '@core/records';
import type {ScreenProps} from '@/navigation/routes';
import {loanCaption, WithLoan, type LoanView} from '@/parts/loan';
import {useSaved} from '@/parts/useSaved';
import {useAction, useStoreQuery} from '@/session/hooks';
import {FormText, Notice, SheetPage} from '@/ui';
import {movePacket} from '../actions';
import {packetSharer} from '../queries';

function PacketForm({loan}: {loan: LoanView}) {
  const {t} = useTranslation();
  const {id: loanId, branchId, packetNo, place} = loan.summary;
  const form = useForm({resolver: zodResolver(recordRules.packet.schema), defaultValues: {loanId, packetNo, place}});
  const {control} = form;
  const save = useAction(movePacket, {form, onDone: useSaved('events.packet.done')});
  const submit = form.handleSubmit(save.run);
  const sharer = useStoreQuery(packetSharer, useWatch({control, name: 'packetNo'}) ?? '', loanId, branchId).data;
  return (
    <SheetPage
      title={t('events.packet.title')}
      subtitle={loanCaption(loan)}
      holdOpen={form.formState.isDirty}
      action={{label: t('common.save'), busy: save.busy, onPress: submit}}>
      <FormText
        control={control}
        name="packetNo"
        optional
        autoCapitalize="characters"
        label={t('loans.items.packet')}
      />
      {sharer && (
        <Notice tone="warning" message={t('events.packet.taken', {number: sharer.number, name: sharer.customerName})} />
      )}
      <FormText
        control={control}
        name="place"
        optional
        label={t('loans.items.place')}
        onSubmitEditing={() => submit()}
      />
    </SheetPage>
  );
}

export function PacketSheet({route}: ScreenProps<'Packet'>) {
  const {t} = useTranslation();
  return (
    <WithLoan loanId={route.params.loanId} title={t('events.packet.title')} Frame={SheetPage} mustBe={['inShop']}>
      {loan => <PacketForm loan={loan} />}
    </WithLoan>
  );
}
