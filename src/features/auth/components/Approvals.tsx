import {useCallback, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {unmet, type Demand} from '@core/permissions';
import {peopleAt} from '@/session';
import {ApprovalProvider, useCounter, type AskApproval} from '@/session/hooks';
import {Interruption, Notice, Sheet, Text} from '@/ui';
import {PeopleList} from './PeopleList';
import {PinEntry} from './PinEntry';

interface Request {
  lacking: Demand;
  answer(approverId: string | null): void;
}

function ApprovalSheet({lacking, answer}: Request) {
  const {t} = useTranslation();
  const counter = useCounter();
  const approvers = peopleAt(counter, counter.branch.id).filter(({fields}) => !unmet(lacking, [fields]));
  const [pickedId, pick] = useState(approvers.length === 1 ? approvers[0]?.id : undefined);
  const approver = approvers.find(({id}) => id === pickedId);
  const acts = [
    ...(lacking.lends > 0 ? [t('auth.approval.lend', {amount: lacking.lends})] : []),
    ...lacking.permissions.map(permission => t(`auth.approval.to.${permission}`)),
  ];
  return (
    <Sheet title={t('auth.approval.title')} holdOpen onClose={() => answer(null)}>
      <Notice
        tone="warning"
        message={t('auth.approval.why', {name: counter.person.fields.name, acts: acts.join(', ')})}
      />
      {approver ? (
        <>
          <Text weight="semibold" align="center">
            {t('auth.approval.pinOf', {name: approver.fields.name})}
          </Text>
          <PinEntry person={approver} branchId={counter.branch.id} onRight={() => answer(approver.id)} />
        </>
      ) : (
        <PeopleList people={approvers} onPick={pick} />
      )}
    </Sheet>
  );
}

/** Lets any action ask for the PIN of someone who has a right that the person at the counter lacks. */
export function Approvals({children}: {children: ReactNode}) {
  const [request, setRequest] = useState<Request | null>(null);
  const ask = useCallback<AskApproval>(
    lacking => new Promise<string | null>(answer => setRequest({lacking, answer})).finally(() => setRequest(null)),
    [],
  );
  return (
    <ApprovalProvider value={ask}>
      <Interruption sheet={request && <ApprovalSheet {...request} />}>{children}</Interruption>
    </ApprovalProvider>
  );
}
