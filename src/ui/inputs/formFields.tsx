// The boxes, bound to react-hook-form. Numbers stay text in the form; the schemas in lib/inputs read them.
import {useController, type Control, type FieldPath, type FieldValues} from 'react-hook-form';
import {ChoiceBox} from '../choices/Chip';
import {SwitchRow, type SwitchRowProps} from '../layout/Row';
import {AmountBox, type AmountBoxProps} from './AmountBox';
import {DayBox, type DayBoxProps} from './DayBox';
import {PickerBox, type PickerBoxProps} from './PickerBox';
import {TextBox, type TextBoxProps} from './TextBox';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type Bound<Props, Values extends FieldValues, Output> = Binding<Values, Output> &
  Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'onBlur' | 'error' | 'ref'>;

function useTyped<Values extends FieldValues, Output>(binding: Binding<Values, Output>) {
  const {field, fieldState} = useController(binding);
  return {
    ref: field.ref,
    value: String(field.value ?? ''),
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    error: fieldState.error?.message,
  };
}

function useChosen<Values extends FieldValues, Output>(binding: Binding<Values, Output>) {
  const {value, onChangeText, error} = useTyped(binding);
  return {value, onChange: onChangeText, error};
}

export function FormText<V extends FieldValues, O>({control, name, ...box}: Bound<TextBoxProps, V, O>) {
  return <TextBox {...box} {...useTyped({control, name})} />;
}

export function FormDecimal<V extends FieldValues, O>(props: Bound<TextBoxProps, V, O>) {
  return <FormText inputMode="decimal" selectTextOnFocus {...props} />;
}

export function FormAmount<V extends FieldValues, O>({control, name, ...box}: Bound<AmountBoxProps, V, O>) {
  return <AmountBox {...box} {...useTyped({control, name})} />;
}

export function FormDay<V extends FieldValues, O>({control, name, ...box}: Bound<DayBoxProps, V, O>) {
  return <DayBox {...box} {...useChosen({control, name})} />;
}

export function FormPicker<V extends FieldValues, O>({control, name, ...box}: Bound<PickerBoxProps<string>, V, O>) {
  return <PickerBox {...box} {...useChosen({control, name})} />;
}

export function FormChoice<V extends FieldValues, O>({control, name, ...box}: Bound<PickerBoxProps<string>, V, O>) {
  return <ChoiceBox {...box} {...useChosen({control, name})} />;
}

export function FormSwitch<V extends FieldValues, O>({control, name, ...row}: Bound<SwitchRowProps, V, O>) {
  const {field} = useController({control, name});
  return <SwitchRow {...row} value={Boolean(field.value)} onChange={field.onChange} />;
}
