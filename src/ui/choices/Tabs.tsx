import {ScrollView, View} from 'react-native';
import {PINNED_GROWTH, themedStyles} from '@/theme';
import {Tap} from '../basics/Tap';
import {Text} from '../basics/Text';
import {useHasRoom} from '../layout/room';
import type {Choice, Option} from './choice';

const captionOf = ({label, count}: Option) => (count === undefined ? label : `${label} (${count})`);

export function Tabs<Value extends string>({label, options, value, onChange}: Choice<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.tabs}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        {options.map(option => (
          <Tap
            key={option.value}
            role="tab"
            aria-selected={option.value === value}
            onPress={() => onChange(option.value)}
            style={[styles.tab, option.value === value && styles.chosenTab]}>
            <Text
              weight="semibold"
              color={option.value === value ? 'accent' : 'muted'}
              maxFontSizeMultiplier={PINNED_GROWTH}>
              {captionOf(option)}
            </Text>
          </Tap>
        ))}
      </ScrollView>
    </View>
  );
}

export function Segments<Value extends string>({label, options, value, onChange}: Choice<Value>) {
  const styles = useStyles();
  const evenly = useHasRoom();
  return (
    <View role="radiogroup" aria-label={label} style={styles.segments}>
      {options.map(option => (
        <Tap
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, evenly && styles.even]}>
          <View style={[styles.face, option.value === value && styles.chosenFace]}>
            <Text
              variant="label"
              align="center"
              color={option.value === value ? 'text' : 'muted'}
              maxFontSizeMultiplier={PINNED_GROWTH}>
              {captionOf(option)}
            </Text>
          </View>
        </Tap>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({colors, size, space, radius, shadow, dark}) => ({
  tabs: {borderBottomWidth: 1, borderColor: colors.border},
  tab: {
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  chosenTab: {borderColor: colors.accent},
  segments: {flexDirection: 'row', borderRadius: radius.card, backgroundColor: colors.inset},
  segment: {flexGrow: 1, flexShrink: 1, minHeight: size.target, padding: space.xs},
  even: {flexBasis: 0},
  face: {flexGrow: 1, justifyContent: 'center', padding: space.xs, borderRadius: radius.md},
  chosenFace: {backgroundColor: dark ? colors.outline : colors.card, boxShadow: shadow.card},
}));
