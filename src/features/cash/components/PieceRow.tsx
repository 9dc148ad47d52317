import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {z} from 'zod';
import {amountText} from '@/lib/inputs';
import {useFormat} from '@/lib/useFormat';
import {BareBox, FieldError, Inline, Text} from '@/ui';
import type {countForm, TypedCount} from '../countForm';

interface Props {
  control: Control<TypedCount, unknown, z.output<typeof countForm>>;
  index: number;
  value: number;
  count: number;
  onNext(): void;
}

/** One note or coin: its value, how many there are, and what they come to. */
export function PieceRow({control, index, value, count, onNext}: Props) {
  const {t} = useTranslation();
  const {currency, grouping, money} = useFormat();
  const {field, fieldState} = useController({control, name: `pieces.${index}.count`});
  const piece = currency + amountText(value, grouping);
  return (
    <View>
      <Inline>
        <Text variant="large" weight="semibold" align="right" tabular maxFontSizeMultiplier={1.3} style={styles.piece}>
          {`${piece} ×`}
        </Text>
        <View style={styles.count}>
          <BareBox
            ref={field.ref}
            aria-label={t('cash.close.howMany', {piece})}
            wrong={fieldState.invalid}
            inputMode="numeric"
            enterKeyHint="next"
            submitBehavior="submit"
            selectTextOnFocus
            maxLength={9}
            placeholder="0"
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            onSubmitEditing={onNext}
          />
        </View>
        <Text weight="medium" color={count > 0 ? 'text' : 'muted'} align="right" tabular style={styles.sum}>
          {money(value * count)}
        </Text>
      </Inline>
      <FieldError error={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({piece: {flex: 4}, count: {flex: 3.4}, sum: {flex: 6}});
