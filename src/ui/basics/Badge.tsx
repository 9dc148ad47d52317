import {View} from 'react-native';
import {themedStyles} from '@/theme';
import {Text} from './Text';

/** A count on its parent's corner. The parent's label says it aloud. */
export function Badge({count = 0}: {count?: number}) {
  const styles = useStyles();
  return count > 0 ? (
    <View aria-hidden style={styles.badge}>
      <Text variant="caption" weight="bold" color="onAccent" maxFontSizeMultiplier={1.2} numberOfLines={1}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  ) : null;
}

export const withCount = (label: string, count?: number) => (count ? `${label}, ${count}` : label);

const useStyles = themedStyles(({colors, radius}) => ({
  badge: {
    position: 'absolute',
    top: -3,
    right: -3,
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
}));
