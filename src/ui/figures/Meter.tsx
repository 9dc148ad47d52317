import {View} from 'react-native';
import {themedStyles, useTheme, type Tone} from '@/theme';

export function Meter({
  label,
  part,
  whole,
  tone = 'accent',
}: {
  label: string;
  part: number;
  whole: number;
  tone?: Tone;
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const percent = whole > 0 ? Math.round(Math.min(1, Math.max(0, part / whole)) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}>
      <View style={[styles.bar, {width: `${percent}%`, backgroundColor: colors[tone]}]} />
    </View>
  );
}

const useStyles = themedStyles(({colors, radius}) => ({
  bar: {height: 8, borderRadius: radius.pill, backgroundColor: colors.inset},
}));
