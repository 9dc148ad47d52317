import {Image} from 'expo-image';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {clamp, useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {SafeAreaView} from 'react-native-safe-area-context';
import {faded, themedStyles} from '@/theme';
import {IconButton} from '../basics/IconButton';
import {Text} from '../basics/Text';
import {Layer} from '../overlays/Layer';

const MAX_ZOOM = 6;
const BRIEF = {duration: 160};

interface Props {
  uri: string;
  label: string;
  /** Buttons at the foot. */
  children?: ReactNode;
  onClose(): void;
}

export function PhotoZoom({uri, label, children, onClose}: Props) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {width, height} = useWindowDimensions();
  const zoom = useSharedValue(1);
  // How far the photo is dragged, as a share of how far it can be at this zoom.
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({scaleChange}) => zoom.set(clamp(zoom.get() * scaleChange, 1, MAX_ZOOM))),
    Gesture.Pan().onChange(({changeX, changeY}) => {
      const slack = (zoom.get() - 1) / 2;
      if (slack > 0) {
        x.set(clamp(x.get() + changeX / (width * slack), -1, 1));
        y.set(clamp(y.get() + changeY / (height * slack), -1, 1));
      }
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => zoom.set(withTiming(zoom.get() > 1 ? 1 : 3, BRIEF))),
  );
  const placed = useAnimatedStyle(() => {
    const slack = (zoom.get() - 1) / 2;
    return {
      transform: [{translateX: x.get() * width * slack}, {translateY: y.get() * height * slack}, {scale: zoom.get()}],
    };
  });
  const zoomBy = (factor: number) => zoom.set(withTiming(clamp(zoom.get() * factor, 1, MAX_ZOOM), BRIEF));

  return (
    <Layer label={label} onBack={onClose}>
      <View style={styles.ground}>
        <GestureDetector gesture={gestures}>
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            <Animated.View style={[styles.photo, placed]}>
              <Image
                source={{uri}}
                cachePolicy="none"
                contentFit="contain"
                accessibilityLabel={label}
                style={styles.photo}
              />
            </Animated.View>
          </View>
        </GestureDetector>
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.bar}>
          <IconButton icon="close" variant="plain" color="onInk" label={t('common.close')} onPress={onClose} />
          <Text weight="semibold" color="onInk" numberOfLines={1} style={styles.title}>
            {label}
          </Text>
          <IconButton
            icon="magnify-minus-outline"
            variant="plain"
            color="onInk"
            label={t('common.zoomOut')}
            onPress={() => zoomBy(0.5)}
          />
          <IconButton
            icon="magnify-plus-outline"
            variant="plain"
            color="onInk"
            label={t('common.zoomIn')}
            onPress={() => zoomBy(2)}
          />
        </SafeAreaView>
        {children ? (
          <SafeAreaView edges={['bottom']} style={styles.foot}>
            {children}
          </SafeAreaView>
        ) : null}
      </View>
    </Layer>
  );
}

const useStyles = themedStyles(({colors, space}) => ({
  ground: {flex: 1, justifyContent: 'space-between', overflow: 'hidden', backgroundColor: colors.black},
  photo: {flex: 1, pointerEvents: 'none'},
  bar: {flexDirection: 'row', alignItems: 'center', padding: space.sm, backgroundColor: faded(colors.black, 0.7)},
  title: {flex: 1},
  foot: {flexDirection: 'row', justifyContent: 'flex-end', gap: space.sm, padding: space.lg},
}));
