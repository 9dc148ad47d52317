import {parseAmount} from '@core/money';
import {editAmount, tidyAmount} from '@/lib/inputs';
import {useFormat} from '@/lib/useFormat';
import {TextBox, type TextBoxProps} from './TextBox';

export type AmountBoxProps = TextBoxProps & {inWords?: boolean};

export function AmountBox({value, onChangeText, onBlur, hint, inWords = true, ...box}: AmountBoxProps) {
  const {currency, grouping, words} = useFormat();
  const amount = parseAmount(value).value;
  function finish() {
    const tidy = tidyAmount(value, grouping);
    if (tidy !== value) {
      onChangeText(tidy);
    }
    onBlur?.();
  }
  return (
    <TextBox
      inputMode="decimal"
      selectTextOnFocus
      maxLength={40}
      prefix={currency}
      value={value}
      onChangeText={text => onChangeText(editAmount(value, text, grouping))}
      onBlur={finish}
      hint={[inWords && amount && words(amount), hint].filter(Boolean).join('\n')}
      {...box}
    />
  );
}
