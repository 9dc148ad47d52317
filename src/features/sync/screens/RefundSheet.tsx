import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Method} from '@core/records';
import {useFormat} from '@/lib/useFormat';
import type {ScreenProps} from '@/navigation/routes';
import {loanCaption, WithLoan} from '@/parts/loan';
import {methodOptions} from '@/parts/shopChoices';
import {useAction} from '@/session/hooks';
import {BigFigure, Card, Notice, PickerBox, SheetPage, Text, toast} from '@/ui';
import {refundCredit} from '../actions';

export function RefundSheet({route, navigation}: ScreenProps<'Refund'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const {loanId, targetId} = route.params;
  const [method, setMethod] = useState<Method>('cash');
  const title = t('sync.record.refund');
  const refund = useAction(refundCredit, {
    onDone(actionId, {agreed}) {
      toast.success(t('sync.refund.done', {amount: agreed}));
      navigation.replace('Receipt', {actionId});
    },
  });

  return (
    <WithLoan loanId={loanId} title={title} Frame={SheetPage}>
      {loan => {
        const amount = loan.state.credits.find(credit => credit.recordId === targetId)?.amount ?? 0;
        const onPress = () => refund.run({loanId, targetId, method, agreed: amount});
        return (
          <SheetPage
            title={title}
            subtitle={loanCaption(loan)}
            action={amount > 0 && {label: t('sync.refund.action', {amount}), busy: refund.busy, onPress}}>
            {amount > 0 ? (
              <>
                <Card inset>
                  <Text variant="small" color="muted">
                    {t('sync.refund.owed')}
                  </Text>
                  <BigFigure>{format.money(amount)}</BigFigure>
                </Card>
                <PickerBox
                  label={t('sync.refund.method')}
                  options={methodOptions(t)}
                  value={method}
                  onChange={setMethod}
                />
              </>
            ) : (
              <Notice message={t('sync.refusal.nothingToRefund')} />
            )}
          </SheetPage>
        );
      }}
    </WithLoan>
  );
}
