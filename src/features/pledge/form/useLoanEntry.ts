import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect} from 'react';
import {useController, useForm, type FieldPath} from 'react-hook-form';
import {z} from 'zod';
import {sum} from '@core/money';
import {categoriesOf} from '@/lib/categories';
import {useCounter} from '@/session/hooks';
import type {FormBasis} from '../queries';
import {amountIn, fillIn, quoteOf, type Offer} from './fillIn';
import {loanSchema, type CheckedLoan} from './schema';
import {blankLoan, type LoanValues} from './values';

export type FieldName = FieldPath<LoanValues>;

/** A loan that is being typed in, with the figures that follow from it so far. */
export function useLoanEntry({schemes, metalRate}: FormBasis, start: Partial<LoanValues> = {}) {
  const {settings, today, isOn} = useCounter();
  const offer: Offer = {settings, today, metalRate, schemes: isOn('schemes') ? schemes : []};
  const filledIn = z.custom<LoanValues>().transform((values): z.input<typeof loanSchema> => fillIn(values, offer));
  const form = useForm<LoanValues, unknown, CheckedLoan>({
    defaultValues: {...blankLoan(categoriesOf(settings)[0]), ...start},
    resolver: zodResolver(filledIn.pipe(loanSchema)),
    reValidateMode: 'onSubmit',
  });

  // An error goes as soon as its field is touched, since half-typed text would only raise another.
  const {subscribe, clearErrors} = form;
  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback({name, type}) {
          if (name && type === 'change') {
            clearErrors([name, name.replace(/(weightG|stoneWeightG|purity)$/, 'appraisedValue')] as FieldName[]);
          }
        },
      }),
    [subscribe, clearErrors],
  );

  const set: typeof form.setValue = (name, value) => {
    form.setValue(name, value, {shouldDirty: true});
    clearErrors(name);
  };
  const shown = fillIn(form.watch(), offer);
  const itemValues = shown.items.map(item => amountIn(item.appraisedValue));
  return {
    form,
    control: form.control,
    set,
    offer,
    shown,
    quote: quoteOf(shown),
    itemValues,
    totalValue: sum(itemValues),
    /** Makes the keyboard's Next key go to a field. */
    thenTo: (name: FieldName) =>
      ({enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(name)}) as const,
  };
}
export type LoanEntry = ReturnType<typeof useLoanEntry>;

/** Binds a box whose value is worked out until someone types in it. */
export function useFollowing({control}: LoanEntry, name: FieldName, value: string) {
  const {field, fieldState} = useController({control, name});
  return {ref: field.ref, value, onChangeText: field.onChange, onBlur: field.onBlur, error: fieldState.error?.message};
}
