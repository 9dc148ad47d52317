import {ActivityIndicator, type StyleProp, type ViewStyle} from 'react-native';
import {PINNED_GROWTH, themedStyles, useTheme} from '@/theme';
import {Icon, type IconName} from './Icon';
import {Tap} from './Tap';
import {Text} from './Text';

const INK = {
  primary: 'onAccent',
  secondary: 'text',
  tonal: 'accent',
  plain: 'accent',
  danger: 'onAccent',
  plainDanger: 'danger',
} as const;

export interface ButtonProps {
  label: string;
  onPress(): unknown;
  variant?: keyof typeof INK;
  icon?: IconName;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  disabled?: boolean;
  /** Read aloud in place of the label, where several buttons share one. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({label, onPress, variant = 'primary', icon, busy, disabled, spokenLabel, style}: ButtonProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const ink = INK[variant];
  return (
    <Tap
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}>
      {busy ? <ActivityIndicator aria-hidden color={colors[ink]} /> : icon && <Icon name={icon} color={ink} />}
      <Text weight="semibold" color={ink} align="center" maxFontSizeMultiplier={PINNED_GROWTH} style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

const useStyles = themedStyles(({colors, space, radius, size, tint}) => ({
  button: {
    minHeight: size.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
  },
  label: {flexShrink: 1},
  primary: {backgroundColor: colors.accent, paddingHorizontal: space.xl},
  danger: {backgroundColor: colors.danger, paddingHorizontal: space.xl},
  secondary: {backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border},
  tonal: {backgroundColor: tint('accent')},
  plain: {paddingHorizontal: space.md},
  plainDanger: {paddingHorizontal: space.md},
}));
