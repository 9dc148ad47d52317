import {View} from 'react-native';
import {themedStyles} from '@/theme';
import {Badge, withCount} from './Badge';
import {Icon} from './Icon';
import type {IconButtonProps} from './IconButton';
import {Tap} from './Tap';
import {Text} from './Text';

/** Four labels must share a small phone's width, as in a tab bar. */
const LABEL_GROWTH = 1.25;

export function Shortcut({icon, label, badge, onPress, disabled}: Omit<IconButtonProps, 'variant' | 'color'>) {
  const styles = useStyles();
  return (
    <Tap aria-label={withCount(label, badge)} onPress={onPress} disabled={disabled} style={styles.shortcut}>
      <View style={styles.tile}>
        <Icon name={icon} size={24} color="accent" />
        <Badge count={badge} />
      </View>
      <Text variant="caption" weight="medium" align="center" maxFontSizeMultiplier={LABEL_GROWTH}>
        {label}
      </Text>
    </Tap>
  );
}

const useStyles = themedStyles(({radius, tint}) => ({
  shortcut: {flex: 1, alignSelf: 'flex-start', alignItems: 'center', gap: 6},
  tile: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: tint('accent'),
  },
}));
