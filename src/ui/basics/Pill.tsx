import {View} from 'react-native';
import {sharedStyle, themedStyles, useTheme, type Tone} from '@/theme';
import {Text} from './Text';

const filled = sharedStyle((backgroundColor: string) => ({backgroundColor}));

export function Pill({label, tone = 'muted'}: {label: string; tone?: Tone}) {
  const styles = useStyles();
  const {colors, tint} = useTheme();
  return (
    <View style={[styles.pill, filled(tint(tone))]}>
      <View style={[styles.dot, filled(colors[tone])]} />
      <Text variant="caption" weight="semibold" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({radius}) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radius.md,
  },
  dot: {width: 6, height: 6, borderRadius: radius.pill},
  label: {flexShrink: 1},
}));
