import equal from 'fast-deep-equal';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Suits} from '@/lib/drafts';
import {useServices} from '@/lib/useServices';
import {useRoutes} from '@/navigation/routes';
import {useReceiptAhead} from '@/parts/paper';
import {useKeptForm} from '@/parts/useKeptForm';
import {useAction, useStoreQuery} from '@/session/hooks';
import {findCustomer} from '@/store';
import {DraftNotice, Notice, StepBar, toast, type PageProps} from '@/ui';
import {createLoan} from '../actions';
import {useLoanEntry} from '../form/useLoanEntry';
import {STEPS, type LoanValues} from '../form/values';
import type {FormBasis} from '../queries';
import {CustomerStep} from './CustomerStep';
import {ItemsStep} from './ItemsStep';
import {TermsStep, type Afterwards} from './TermsStep';

/** Picking a customer, and nothing more, is not worth a draft. */
const UNTYPED = {step: null, customerId: null};

interface Props {
  title: string;
  route: 'NewLoan' | 'OldLoan';
  basis: FormBasis;
  start: Partial<LoanValues>;
  draftName: string;
  draftSuits: Suits;
  /** A customer whom another screen hands in, such as one who was just added. */
  handedCustomerId?: string;
  onAnother(carried: Partial<LoanValues>): void;
}

export function LoanForm({title, route, basis, start, draftName, draftSuits, handedCustomerId, onAnother}: Props) {
  const {t} = useTranslation();
  const navigation = useRoutes();
  const {crypto} = useServices();
  const entry = useLoanEntry(basis, start);
  const {form, set, shown} = entry;
  const draft = useKeptForm(form, draftName, draftSuits);
  const customer = useStoreQuery(findCustomer, shown.customerId).data;
  const step = STEPS.indexOf(shown.step);
  const firstStep = STEPS.indexOf(start.step ?? 'customer');
  const goTo = (index: number) => set('step', STEPS[index] ?? 'customer');

  function pick(customerId: string) {
    set('customerId', customerId);
    set('step', 'items');
  }

  const receive = useEffectEvent((customerId: string) => {
    pick(customerId);
    navigation.setParams({customerId: undefined});
  });
  useEffect(() => {
    if (handedCustomerId) {
      receive(handedCustomerId);
    }
  }, [handedCustomerId]);

  // A draft that was left by going back stands at the first step, which a customer's own page has already answered.
  const resume = useEffectEvent(() => goTo(Math.max(step, firstStep)));
  useEffect(() => {
    if (draft.restored) {
      resume();
    }
  }, [draft.restored]);

  // Back, in the header or on the phone, goes to the step before.
  useEffect(() =>
    navigation.addListener('beforeRemove', event => {
      if (event.data.action.type === 'GO_BACK' && step > firstStep) {
        event.preventDefault();
        goTo(step - 1);
      } else if (equal({...form.getValues(), ...UNTYPED}, {...form.formState.defaultValues, ...UNTYPED})) {
        draft.forget();
      }
    }),
  );

  const [loanId] = useState(() => crypto.uuid());
  const afterwards = useRef<Afterwards>('receipt');
  const save = useAction(useReceiptAhead(createLoan), {
    form,
    onDone(actionId) {
      draft.forget();
      if (afterwards.current === 'another') {
        const {startDate, schemeId, ratePct, termMonths} = form.getValues();
        toast.success(t('pledge.old.savedFor', {name: customer?.fields.name}));
        onAnother({startDate, schemeId, ratePct, termMonths});
      } else if (afterwards.current === 'release') {
        navigation.replace('Release', {loanId});
      } else {
        toast.success(t('pledge.saved'));
        navigation.replace('Receipt', {actionId});
      }
    },
  });
  const submit = form.handleSubmit(({packetNo, place, ...loan}) =>
    save.run({...loan, id: loanId, packet: {packetNo, place}, copyOfLoanId: basis.original?.loan.id}),
  );

  const frame: PageProps = {
    title,
    subtitle: customer?.fields.name,
    top: <StepBar steps={STEPS.map(name => t(`pledge.step.${name}`))} current={step} onGoTo={goTo} />,
  };
  if (shown.step === 'customer') {
    const thenLend = route === 'OldLoan' ? route : true;
    return (
      <CustomerStep
        frame={frame}
        notice={draft.restored && <DraftNotice {...draft} />}
        onPick={pick}
        onAdd={typed => navigation.navigate('CustomerForm', {thenLend, typed})}
      />
    );
  }

  const notices = (
    <>
      <DraftNotice {...draft} />
      {customer === null && (
        <Notice
          tone="danger"
          message={t('pledge.refusal.customerGone')}
          actions={[{label: t('common.choose'), onPress: () => goTo(0)}]}
        />
      )}
      {customer?.fields.warning ? (
        <Notice tone="danger" title={t('pledge.customer.warning')} message={customer.fields.warning} />
      ) : null}
    </>
  );
  return shown.step === 'items' ? (
    <ItemsStep frame={frame} entry={entry}>
      {notices}
    </ItemsStep>
  ) : (
    <TermsStep
      frame={frame}
      entry={entry}
      busy={save.busy}
      inSeries={route === 'OldLoan'}
      onSave={chosen => {
        afterwards.current = chosen;
        void submit();
      }}>
      {notices}
    </TermsStep>
  );
}
