import type {Control, FieldPath} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {latinDigits} from '@core/money';
import {PIN_LENGTHS, pinText} from '@/session';
import {FormText, Pair} from '@/ui';

const typedPin = z.string().transform(text => latinDigits(text));

export const newPinInputs = z
  .object({pin: typedPin.pipe(pinText), pinAgain: typedPin})
  .refine(({pin, pinAgain}) => pin === pinAgain, {path: ['pinAgain'], error: 'pinsDiffer'});

interface Props<Values extends z.input<typeof newPinInputs>, Output> {
  control: Control<Values, unknown, Output>;
  onSubmit(): unknown;
}

/** A new PIN, typed twice. */
export function NewPinFields<Values extends z.input<typeof newPinInputs>, Output>({
  control,
  onSubmit,
}: Props<Values, Output>) {
  const {t} = useTranslation();
  const hidden = {control, secureTextEntry: true, inputMode: 'numeric', maxLength: PIN_LENGTHS.longest} as const;
  return (
    <Pair>
      <FormText {...hidden} name={'pin' as FieldPath<Values>} label={t('auth.pin.new')} hint={t('auth.pin.rule')} />
      <FormText
        {...hidden}
        name={'pinAgain' as FieldPath<Values>}
        label={t('auth.pin.again')}
        onSubmitEditing={() => onSubmit()}
      />
    </Pair>
  );
}
