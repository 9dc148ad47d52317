import {LinearGradient} from 'expo-linear-gradient';
import type {ViewProps} from 'react-native';
import {useTheme} from '@/theme';

/** Runs sideways, so that two of one width join without a seam. */
export function Gradient(props: Pick<ViewProps, 'style' | 'children'>) {
  const {colors} = useTheme();
  return <LinearGradient colors={[colors.accent, colors.accentEnd]} start={[0, 0.5]} end={[1, 0.5]} {...props} />;
}
