import {Image} from 'expo-image';
import {StyleSheet, View} from 'react-native';
import {monogram} from '@/lib/monogram';
import {sharedStyle, themedStyles} from '@/theme';
import {Text} from '../basics/Text';

const square = sharedStyle((side: number) => ({width: side, height: side}));

export function Avatar({name, uri, size = 40}: {name: string; uri?: string | null; size?: number}) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.disc, square(size), Boolean(uri) && styles.clipped]}>
      {uri ? (
        <Image source={{uri}} cachePolicy="none" accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : (
        <Text variant={size >= 56 ? 'figure' : 'body'} weight="semibold" color="accent" allowFontScaling={false}>
          {monogram(name)}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({radius, tint}) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: tint('accent'),
  },
  clipped: {overflow: 'hidden'},
}));
