// How a customer pays, for any form that takes money: spread `tenderInputs` into its schema and `CASH_TENDER` into its values.
import {FormProvider, useFormContext, useWatch, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {z} from 'zod';
import {parseAmount, type Money} from '@core/money';
import {field, METHODS} from '@core/records';
import {amountInput, orBlank} from '@/lib/inputs';
import type {Tender} from '@/session';
import {Button, FormAmount, FormPicker, Inline, Pair, Stack} from '@/ui';
import {methodOptions} from '../shopChoices';

const tender = z.object({
  method: field.method,
  /** Empty while everything comes one way. */
  secondMethod: z.enum(['', ...METHODS]),
  secondAmount: orBlank(amountInput()),
});
type Typed = z.input<typeof tender>;

export const tenderInputs = tender.shape;
export const CASH_TENDER: Typed = {method: 'cash', secondMethod: '', secondAmount: ''};

export const tenderOf = ({method, secondMethod, secondAmount}: z.output<typeof tender>): Tender => ({
  method,
  second: secondMethod ? {method: secondMethod, amount: secondAmount ?? 0} : null,
});

function Fields({total}: {total: Money}) {
  const {t} = useTranslation();
  const {control, setValue} = useFormContext<Typed>();
  const [method, secondMethod, secondAmount] = useWatch({control, name: ['method', 'secondMethod', 'secondAmount']});
  const options = methodOptions(t);
  const rest = total - (parseAmount(secondAmount).value ?? 0);

  function toggleSecond() {
    const usualSecond = method === 'cash' ? 'bank' : 'cash';
    setValue('secondMethod', secondMethod ? '' : usualSecond, {shouldDirty: true});
    setValue('secondAmount', '', {shouldValidate: true});
  }

  return (
    <>
      <Inline wrap align="flex-end" justify="flex-end">
        <Stack grow style={styles.method}>
          <FormPicker control={control} name="method" label={t('loans.tender.method')} options={options} />
        </Stack>
        <Button
          variant="plain"
          label={t(secondMethod ? 'loans.tender.single' : 'loans.tender.split')}
          onPress={toggleSecond}
        />
      </Inline>
      {secondMethod !== '' && (
        <Pair>
          <FormPicker control={control} name="secondMethod" label={t('loans.tender.secondMethod')} options={options} />
          <FormAmount
            control={control}
            name="secondAmount"
            label={t('loans.tender.secondAmount')}
            inWords={false}
            hint={rest > 0 ? t('loans.tender.rest', {method: t(`common.method.${method}`), amount: rest}) : undefined}
          />
        </Pair>
      )}
    </>
  );
}

interface Props<Values extends Typed, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  total: Money;
}

export function TenderFields<Values extends Typed, Output>({form, total}: Props<Values, Output>) {
  return (
    <FormProvider {...form}>
      <Fields total={total} />
    </FormProvider>
  );
}

/** For a bill that can come to nothing. The fields then go, unless an error in them is holding up the form. */
export function TenderIfOwed<Values extends Typed, Output>({form, total}: Props<Values, Output>) {
  return total > 0 || form.formState.errors.secondAmount ? <TenderFields form={form} total={total} /> : null;
}

const styles = StyleSheet.create({method: {minWidth: '45%'}});
