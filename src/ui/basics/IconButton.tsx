import {View} from 'react-native';
import {faded, themedStyles, type ColorName} from '@/theme';
import {Badge, withCount} from './Badge';
import {Icon, type IconName} from './Icon';
import {Tap} from './Tap';

const INK = {framed: 'text', plain: 'muted', tonal: 'accent', onBand: 'onAccent'} as const;

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): unknown;
  variant?: keyof typeof INK;
  color?: ColorName;
  badge?: number;
  disabled?: boolean;
}

export function IconButton({icon, label, onPress, variant = 'framed', color, badge, disabled}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Tap aria-label={withCount(label, badge)} disabled={disabled} onPress={onPress} style={styles.target}>
      <View style={[styles.face, styles[variant]]}>
        <Icon name={icon} size={22} color={color ?? INK[variant]} />
      </View>
      <Badge count={badge} />
    </Tap>
  );
}

const useStyles = themedStyles(({colors, radius, size, tint}) => ({
  target: {width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center'},
  face: {width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.md},
  framed: {backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border},
  plain: {},
  tonal: {backgroundColor: tint('accent'), borderRadius: radius.pill},
  onBand: {backgroundColor: faded(colors.onAccent, 0.16)},
}));
