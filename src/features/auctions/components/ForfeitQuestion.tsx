import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {interestDueOn} from '@core/loans';
import {sum} from '@core/money';
import {useFormat} from '@/lib/useFormat';
import {useAction, useCounter, useStoreQuery} from '@/session/hooks';
import {Breakdown, Card, Confirmation, Loaded, Notice, toast} from '@/ui';
import {forfeitLoans} from '../actions';
import {chosenLoans} from '../queries';

export function ForfeitQuestion({loanIds, onDone, onClose}: {loanIds: string[]; onDone(): void; onClose(): void}) {
  const {t} = useTranslation();
  const {money} = useFormat();
  const {today} = useCounter();
  const [failure, setFailure] = useState('');
  const chosen = useStoreQuery(chosenLoans, loanIds);
  const count = loanIds.length;
  const forfeit = useAction(forfeitLoans, {
    onFailure: setFailure,
    onDone() {
      toast.success(t('auctions.forfeit.done', {count}));
      onDone();
    },
  });
  return (
    <Confirmation
      danger
      title={t('auctions.forfeit.question', {count})}
      message={t('auctions.forfeit.hint')}
      confirmLabel={t('loans.forfeit.confirm')}
      busy={forfeit.busy}
      onConfirm={() => forfeit.run({loanIds})}
      onClose={onClose}>
      {failure !== '' && <Notice tone="danger" message={failure} />}
      <Loaded query={chosen}>
        {loans => {
          const principal = sum(loans.map(loan => loan.principal));
          const interest = sum(loans.map(loan => interestDueOn(loan.state, today)));
          return (
            <Card inset>
              <Breakdown
                lines={[
                  {label: t('loans.principal'), value: money(principal)},
                  {label: t('loans.interestDue'), value: money(interest)},
                ]}
                total={{label: t('auctions.forfeit.owing'), value: money(principal + interest)}}
              />
            </Card>
          );
        }}
      </Loaded>
    </Confirmation>
  );
}
