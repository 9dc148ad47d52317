import type {Ref} from 'react';
import {View, type TextInput} from 'react-native';
import {CodeField} from 'react-native-confirmation-code-field';
import {latinDigits} from '@core/money';
import {themedStyles} from '@/theme';
import {Text} from '../basics/Text';
import {Stack} from '../layout/Stack';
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
    <Stack gap="sm" align="center">
      <CodeField
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={edit}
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
    </Stack>
  );
}

const useStyles = themedStyles(({colors, space, radius}) => ({
  cells: {alignSelf: 'stretch', justifyContent: 'center', gap: space.sm},
  unseen: {color: 'transparent'},
  cell: {flex: 1, maxWidth: 52, minHeight: 56, paddingLeft: 0, justifyContent: 'center'},
  dot: {width: 12, height: 12, borderRadius: radius.pill, backgroundColor: colors.text},
}));
