import {LinearGradient} from 'expo-linear-gradient';
import type {ViewProps} from 'react-native';
import {faded, useTheme} from '@/theme';

/** Runs sideways, so that two of one width join without a seam. */
export function Gradient(props: Pick<ViewProps, 'style' | 'children'>) {
  const {colors} = useTheme();
  return <LinearGradient colors={[colors.accent, colors.accentEnd]} start={[0, 0.5]} end={[1, 0.5]} {...props} />;
}

/** Lets content sink into the page as it passes behind the floating actions. */
export function Fade(props: Pick<ViewProps, 'style'>) {
  const {page} = useTheme().colors;
  return <LinearGradient colors={[faded(page, 0), faded(page, 0.75), faded(page, 0.9)]} {...props} />;
}
