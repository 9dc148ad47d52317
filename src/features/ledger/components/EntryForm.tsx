import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {isBanking, KINDS_GOING, signedAmountOf, type Direction} from '@core/cash';
import type {Day} from '@core/dates';
import {parseAmount} from '@core/money';
import {METHODS, recordRules, type ShopRecord} from '@core/records';
import {dayName} from '@/lib/cashWords';
import {expenseHeadsOf} from '@/lib/expenseHeads';
import {amountInput, amountText} from '@/lib/inputs';
import {useFormat} from '@/lib/useFormat';
import {useRoutes} from '@/navigation/routes';
import {DrawerWarning, PastDayNotice} from '@/parts/cash';
import {useKeptForm} from '@/parts/useKeptForm';
import {useSaved} from '@/parts/useSaved';
import {useAction, useCounter, useStoreQuery} from '@/session/hooks';
import {ChoiceBox, DraftNotice, FormAmount, FormChoice, FormPicker, FormText, Notice, Page, type PageProps} from '@/ui';
import {addEntry, correctEntry, type EntryInput} from '../actions';
import {firstCloseFrom} from '../queries';

const entryForm = recordRules.ledgerEntry.schema
  .pick({direction: true, reason: true, method: true, entryKind: true, expenseHead: true})
  .required()
  .extend({amount: amountInput()});

const BLANK = {direction: 'out', reason: '', method: 'cash', entryKind: 'other', expenseHead: ''} as const;
const DIRECTIONS = ['in', 'out'] as const;

interface Props extends Pick<PageProps, 'menu'> {
  /** Today unless given. */
  day?: Day;
  /** The entry to correct. */
  entry?: ShopRecord<'ledgerEntry'>;
  children?: ReactNode;
}

export function EntryForm({day: date, entry, menu, children}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const routes = useRoutes();
  const {branch, settings, today, isOn} = useCounter();
  const day = date ?? today;
  const stored = entry?.fields;
  const form = useForm({
    resolver: zodResolver(entryForm),
    defaultValues: {...(stored ?? BLANK), amount: amountText(stored?.amount ?? null, format.grouping)},
  });
  const {control, formState} = form;
  const draft = useKeptForm(form, `entry.${entry?.actionId ?? branch.id + day}`);
  const save = useAction(
    (acting, actionId, input: EntryInput) =>
      entry
        ? correctEntry(acting, actionId, {...input, entryId: entry.id})
        : addEntry(acting, actionId, {...input, date}),
    {form, onDone: useSaved('ledger.entry.saved', draft)},
  );
  const unchanged = entry && !formState.isDirty && !draft.restored;
  const submit = form.handleSubmit(values => (unchanged ? routes.goBack() : save.run(values)));
  const closedOn = useStoreQuery(firstCloseFrom, branch.id, day).data;

  const [direction, entryKind, method, typed] = useWatch({
    control,
    name: ['direction', 'entryKind', 'method', 'amount'],
  });
  const amount = parseAmount(typed).value ?? 0;
  const cashNow = method === 'cash' || isBanking(entryKind) ? signedAmountOf({direction, amount}) : 0;
  const cashBefore = stored?.method === 'cash' ? signedAmountOf(stored) : 0;
  const heads = new Set(['', ...expenseHeadsOf(settings), stored?.expenseHead ?? '']);

  function turn(chosen: Direction) {
    form.setValue('direction', chosen, {shouldDirty: true});
    if (!KINDS_GOING[chosen].includes(entryKind)) {
      form.setValue('entryKind', 'other', {shouldDirty: true});
    }
  }

  return (
    <Page
      title={t(entry ? 'ledger.entry.title' : 'ledger.entry.add')}
      subtitle={dayName(t, format, day, today)}
      menu={menu}
      action={{
        label: amount > 0 ? t(`ledger.entry.save.${direction}`, {amount}) : t('common.save'),
        busy: save.busy,
        onPress: submit,
      }}>
      <DraftNotice {...draft} />
      <PastDayNotice day={day} />
      {closedOn && <Notice tone="warning" message={t('ledger.entry.counted', {day: closedOn})} />}
      <ChoiceBox
        label={t('ledger.entry.type')}
        options={DIRECTIONS.map(value => ({value, label: t(`ledger.direction.${value}`)}))}
        value={direction}
        onChange={turn}
      />
      <FormAmount
        control={control}
        name="amount"
        large
        autoFocus={!entry}
        label={t('ledger.entry.amount')}
        onSubmitEditing={() => form.setFocus('reason')}
      />
      {!save.busy && <DrawerWarning day={day} leaving={cashBefore - cashNow} />}
      <FormText control={control} name="reason" label={t('common.reason')} onSubmitEditing={() => submit()} />
      {isOn('cashDetails') && (
        <>
          <FormChoice
            control={control}
            name="entryKind"
            label={t('ledger.entry.kind')}
            options={KINDS_GOING[direction].map(value => ({value, label: t(`ledger.entryKind.${value}`)}))}
          />
          {entryKind === 'expense' && (
            <FormPicker
              control={control}
              name="expenseHead"
              label={t('ledger.entry.head')}
              options={[...heads].map(value => ({value, label: value || t('ledger.head.other')}))}
            />
          )}
          {!isBanking(entryKind) && (
            <FormPicker
              control={control}
              name="method"
              label={t('payments.method')}
              options={METHODS.map(value => ({value, label: t(`common.method.${value}`)}))}
            />
          )}
        </>
      )}
      {children}
    </Page>
  );
}
