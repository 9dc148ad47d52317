import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRoutes, type ScreenProps} from '@/navigation/routes';
import {loanCaption, WithLoan, type LoanView} from '@/parts/loan';
import {useAction} from '@/session/hooks';
import {Confirmation, Notice, RowGroup, SheetPage, SwitchRow, toast} from '@/ui';
import {voidLoan} from '../actions';
import {Reversals} from '../components/VoidFigures';
import {loanVoidBar, outcomeOfVoiding} from '../voiding';

function Question({loan}: {loan: LoanView}) {
  const {t} = useTranslation();
  const routes = useRoutes();
  const {id: loanId, number, customerName: name, lent} = loan.summary;
  const [enterAgain, setEnterAgain] = useState(true);
  const save = useAction(voidLoan, {
    onDone() {
      toast.success(t('events.void.loanDone', {number}));
      if (enterAgain) {
        routes.replace('NewLoan', {copyOfLoanId: loanId});
      } else {
        routes.goBack();
      }
    },
  });

  const bar = loanVoidBar(loan.state);
  return bar ? (
    <SheetPage title={t('events.void.loan')} subtitle={loanCaption(loan)}>
      <Notice tone="warning" message={t(`events.refusal.${bar}`)} />
    </SheetPage>
  ) : (
    <Confirmation
      danger
      askReason
      title={t('events.void.loanQuestion', {number})}
      message={t('events.void.loanHint', {name, amount: lent})}
      confirmLabel={t('events.void.confirmLoan')}
      busy={save.busy}
      onConfirm={reason => save.run({loanId, reason})}
      onClose={() => routes.goBack()}>
      <Reversals movements={outcomeOfVoiding(loan.file, [loanId], loan.day).reversals} />
      <RowGroup>
        <SwitchRow
          title={t('events.void.enterAgain')}
          subtitle={t('events.void.enterAgainHint')}
          value={enterAgain}
          onChange={setEnterAgain}
        />
      </RowGroup>
    </Confirmation>
  );
}

export function VoidLoanSheet({route}: ScreenProps<'VoidLoan'>) {
  const {t} = useTranslation();
  return (
    <WithLoan loanId={route.params.loanId} title={t('events.void.loan')} Frame={SheetPage}>
      {loan => <Question loan={loan} />}
    </WithLoan>
  );
}
