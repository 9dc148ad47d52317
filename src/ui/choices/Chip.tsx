import {useEffect, useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useFormat} from '@/lib/useFormat';
import {PINNED_GROWTH, space, themedStyles} from '@/theme';
import {Icon, type IconName} from '../basics/Icon';
import {Tap} from '../basics/Tap';
import {Text} from '../basics/Text';
import {Labelled, type LabelProps} from '../inputs/Labelled';
import type {Choice} from './choice';

interface ChipProps {
  label: string;
  icon?: IconName;
  count?: number;
  /** Left out, the chip is a plain button. */
  chosen?: boolean;
  /** Keeps it to one line that fits a phone, however long a branch's name is. */
  inStrip?: boolean;
  onPress(): unknown;
}

export function Chip({label, icon, count, chosen, inStrip, onPress}: ChipProps) {
  const styles = useStyles();
  const format = useFormat();
  const fit = inStrip && {numberOfLines: 1, maxFontSizeMultiplier: PINNED_GROWTH};
  return (
    <Tap role={chosen === undefined ? 'button' : 'radio'} aria-checked={chosen} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, chosen && styles.chosen, inStrip && styles.inStrip]}>
        {icon && <Icon name={icon} size={16} color={chosen ? 'accent' : 'muted'} />}
        <Text variant="label" color={chosen ? 'accent' : 'text'} style={styles.label} {...fit}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="small" color={chosen ? 'accent' : 'muted'} tabular {...fit}>
            {format.count(count)}
          </Text>
        )}
      </View>
    </Tap>
  );
}

const chipsOf = <Value extends string>({options, value, onChange}: Omit<Choice<Value>, 'label'>, inStrip?: boolean) =>
  options.map(option => (
    <Chip
      key={option.value}
      label={option.label}
      count={option.count}
      chosen={option.value === value}
      inStrip={inStrip}
      onPress={() => onChange(option.value)}
    />
  ));

export function FilterChips<Value extends string>({label, ...choice}: Choice<Value>) {
  const styles = useStyles();
  const strip = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [ends, setEnds] = useState<Record<string, number>>({});
  const still = useReducedMotion();
  const end = ends[String(choice.value)] ?? 0;
  // The chosen chip comes into sight, with the start of the next one.
  useEffect(() => {
    if (width > 0) {
      strip.current?.scrollTo({x: end > width ? end + 2 * space.xl - width : 0, animated: !still});
    }
  }, [end, still, width]);
  return (
    <View role="radiogroup" aria-label={label} style={styles.edgeToEdge}>
      <ScrollView
        ref={strip}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.strip}>
        {chipsOf(choice, true).map(chip => (
          <View
            key={chip.key}
            onLayout={({nativeEvent: {layout}}) =>
              setEnds(known => ({...known, [String(chip.key)]: layout.x + layout.width}))
            }>
            {chip}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

export function ChoiceBox<Value extends string>({options, value, onChange, ...labels}: Choice<Value> & LabelProps) {
  const styles = useStyles();
  return (
    <Labelled {...labels}>
      <View role="radiogroup" aria-label={labels.label} style={styles.wrapped}>
        {chipsOf({options, value, onChange})}
      </View>
    </Labelled>
  );
}

const useStyles = themedStyles(({colors, size, radius, tint}) => ({
  target: {minHeight: size.target, maxWidth: '100%', justifyContent: 'center', paddingVertical: space.xs},
  chip: {
    minHeight: 38,
    minWidth: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: {borderColor: colors.accent, backgroundColor: tint('accent')},
  inStrip: {maxWidth: 290},
  label: {flexShrink: 1},
  edgeToEdge: {marginHorizontal: -space.lg},
  strip: {gap: space.sm, paddingHorizontal: space.lg},
  wrapped: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm},
}));
