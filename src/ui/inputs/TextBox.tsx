import {useDeferredValue, useState, type ReactNode, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View, type TextInputProps} from 'react-native';
import {useTheme} from '@/theme';
import {Icon, type IconName} from '../basics/Icon';
import {IconButton} from '../basics/IconButton';
import {Text} from '../basics/Text';
import {useBoxInSight} from '../layout/fieldInSight';
import {useRoom} from '../layout/room';
import {Labelled, useBoxStyles, type LabelProps} from './Labelled';

interface InputProps extends Omit<TextInputProps, 'style' | 'onBlur'> {
  value: string;
  onChangeText(text: string): void;
  onBlur?(): void;
  ref?: Ref<TextInput>;
  icon?: IconName;
  prefix?: string;
  /** A unit, such as % or g. */
  suffix?: string;
  trailing?: ReactNode;
  large?: boolean;
}

/** A box without a label above it, for a table of fields. Give it an `aria-label`. */
export function BareBox({
  icon,
  prefix,
  suffix,
  trailing,
  large,
  wrong,
  onFocus,
  onBlur,
  ...input
}: InputProps & {wrong?: boolean}) {
  const styles = useBoxStyles();
  const {colors, dark, space} = useTheme();
  const [focused, setFocused] = useState(false);
  const box = useBoxInSight(focused);
  const tooLongForLarge = input.value.length > useRoom() / 19;
  return (
    <View
      ref={box}
      style={[styles.box, focused && styles.focused, wrong && styles.wrong, input.readOnly && styles.fixed]}>
      {icon && <Icon name={icon} color="muted" />}
      {prefix ? (
        <Text variant={large ? 'headline' : 'large'} color="muted">
          {prefix}
        </Text>
      ) : null}
      <TextInput
        aria-invalid={wrong}
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={1.6}
        keyboardAppearance={dark ? 'dark' : 'light'}
        placeholderTextColor={colors.muted}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          large && styles.large,
          large && tooLongForLarge && styles.long,
        ]}
        {...input}
      />
      {suffix ? (
        <Text color="muted" style={{marginLeft: -space.md, marginRight: space.md}}>
          {suffix}
        </Text>
      ) : null}
      {trailing}
    </View>
  );
}

export type TextBoxProps = InputProps & LabelProps;

export function TextBox({label, optional, hint, error, ...input}: TextBoxProps) {
  return (
    <Labelled label={label} optional={optional} hint={hint} error={error}>
      <BareBox aria-label={label} wrong={Boolean(error)} {...input} />
    </Labelled>
  );
}

interface SearchProps extends Pick<InputProps, 'autoFocus' | 'placeholder'> {
  label: string;
  onSearch(words: string): unknown;
  onSubmit?(words: string, clear: () => void): unknown;
}

/** It holds its own text, so that a letter draws the box again and not the screen. */
export function SearchBox({label, onSearch, onSubmit, ...input}: SearchProps) {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  // The button is drawn while the search runs, and not before it starts.
  const filled = useDeferredValue(text !== '');
  function change(next: string) {
    setText(next);
    onSearch(next.trim());
  }
  const clear = () => change('');
  return (
    <BareBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="magnify"
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={100}
      // Its placeholder is its only label, and cannot wrap.
      maxFontSizeMultiplier={1.25}
      value={text}
      onChangeText={change}
      onSubmitEditing={event => onSubmit?.(event.nativeEvent.text.trim(), clear)}
      trailing={
        filled && <IconButton icon="close-circle" variant="plain" label={t('common.clearSearch')} onPress={clear} />
      }
      {...input}
    />
  );
}
