import {useState, type Ref} from 'react';
import {View, type TextInput} from 'react-native';
import {CodeField} from 'react-native-confirmation-code-field';
import {latinDigits} from '@core/money';
import {themedStyles} from '@/theme';
import {Text} from '../basics/Text';
import {useBoxInSight} from '../layout/fieldInSight';
import {FieldError, useBoxStyles} from './Labelled';

interface Props {
  /** Read aloud; the screen's own words say it to the eye. */
  label: string;
  length: number;
  value: string;
  onChange(code: string): void;
  /** Called when the last cell is filled. */
  onFilled?(code: string): unknown;
  onSubmit?(): unknown;
  /** A PIN shows as dots. A pairing code takes letters too. */
  kind?: 'pin' | 'digits' | 'letters';
  error?: string;
  disabled?: boolean;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

export function CodeEntry({
  label,
  length,
  value,
  onChange,
  onFilled,
  onSubmit,
  kind = 'pin',
  error,
  disabled,
  autoFocus = true,
  ref,
}: Props) {
  const box = useBoxStyles();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const inSight = useBoxInSight(focused);
  function edit(text: string) {
    const code = latinDigits(text)
      .toUpperCase()
      .replace(kind === 'letters' ? /[^A-Z\d]/g : /\D/g, '')
      .slice(0, length);
    onChange(code);
    if (code.length === length && code !== value) {
      onFilled?.(code);
    }
  }
  return (
    <View ref={inSight} collapsable={false} style={styles.entry}>
      <CodeField
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={edit}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        onSubmitEditing={() => onSubmit?.()}
        cellCount={length}
        // Room for the spaces and dashes of a pasted code.
        maxLength={length * 3}
        autoFocus={autoFocus}
        readOnly={disabled}
        inputMode={kind === 'letters' ? 'text' : 'numeric'}
        secureTextEntry={kind === 'pin'}
        autoComplete={kind === 'digits' ? 'one-time-code' : 'off'}
        rootStyle={styles.cells}
        textInputStyle={styles.unseen}
        renderCell={({index, symbol, isFocused}) => (
          <View
            key={index}
            aria-hidden
            style={[
              box.box,
              styles.cell,
              Boolean(error) && box.wrong,
              isFocused && box.focused,
              disabled && box.fixed,
            ]}>
            {symbol && kind === 'pin' ? <View style={styles.dot} /> : <Text variant="figure">{symbol}</Text>}
          </View>
        )}
      />
      <FieldError error={error} />
    </View>
  );
}

const useStyles = themedStyles(({colors, space, radius}) => ({
  entry: {alignItems: 'center', gap: space.sm},
  cells: {alignSelf: 'stretch', justifyContent: 'center', gap: space.sm},
  unseen: {color: 'transparent'},
  cell: {flex: 1, maxWidth: 52, minHeight: 56, paddingLeft: 0, justifyContent: 'center'},
  dot: {width: 12, height: 12, borderRadius: radius.pill, backgroundColor: colors.text},
}));
