import BottomSheet, {BottomSheetScrollView, type BottomSheetBackgroundProps} from '@gorhom/bottom-sheet';
import {useNavigation} from '@react-navigation/native';
import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Pressable, StyleSheet, View, type LayoutChangeEvent} from 'react-native';
import {Easing} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {faded, PINNED_GROWTH, space, themedStyles} from '@/theme';
import {Button, type ButtonProps} from '../basics/Button';
import {IconButton} from '../basics/IconButton';
import {Text} from '../basics/Text';
import {TypingIn, useFieldInSight} from '../layout/fieldInSight';
import {KeyboardSafe} from '../layout/KeyboardSafe';
import {Inline} from '../layout/Stack';
import type {Optional} from '@/lib/present';
import {Layer} from './Layer';

interface PanelProps {
  title: string;
  subtitle?: string;
  children?: ReactNode;
  action?: Optional<ButtonProps>;
  secondAction?: Optional<ButtonProps>;
  /** Set while it holds typed text, so that a stray tap outside or a swipe does not close it. */
  holdOpen?: boolean;
  onClose(): void;
}

const SLIDE = {duration: 180, easing: Easing.out(Easing.cubic)};

function Ground({style}: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().ground]} />;
}

function Grip() {
  return <View style={useStyles().grip} />;
}

/** The library follows a frame that shrinks only to a place below its very top, so the sheet must stay a little shorter. */
function useTallest() {
  const measured = useRef(false);
  const [tallest, setTallest] = useState<number>();
  function onFrame({nativeEvent}: LayoutChangeEvent) {
    if (measured.current) {
      setTallest(nativeEvent.layout.height - 1);
    }
    measured.current = true;
  }
  return {tallest, onFrame};
}

// The sheet's frame shrinks above the keyboard. The library's own keyboard handling is left unused,
// since on some phones it closes the sheet as the keyboard opens.
function Panel({title, subtitle, children, action, secondAction, holdOpen, onClose}: PanelProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {tallest, onFrame} = useTallest();
  const {scrollProps, content, typeIn} = useFieldInSight(0);
  // The actions stay in sight below whatever scrolls, also with the keyboard open.
  const hasActions = Boolean(action || secondAction);
  const foot = insets.bottom + space.lg;
  const onOutside = () => (holdOpen || Keyboard.isVisible() ? Keyboard.dismiss() : onClose());
  return (
    <View style={styles.scrim}>
      <KeyboardSafe>
        <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={onOutside} style={StyleSheet.absoluteFill} />
        <View onLayout={onFrame} style={[styles.frame, {marginTop: insets.top + space.lg}]}>
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={SLIDE}
            maxDynamicContentSize={tallest}
            enablePanDownToClose={!holdOpen}
            enableContentPanningGesture={false}
            enableOverDrag={false}
            overDragResistanceFactor={0}
            android_keyboardInputMode="adjustResize"
            backgroundComponent={Ground}
            handleComponent={Grip}
            onClose={onClose}>
            <BottomSheetScrollView {...scrollProps}>
              <View
                ref={content}
                collapsable={false}
                style={[styles.content, {paddingBottom: hasActions ? space.sm : foot}]}>
                <Inline style={styles.head}>
                  <View style={styles.titles}>
                    <Text role="heading" variant="title" numberOfLines={3} maxFontSizeMultiplier={PINNED_GROWTH}>
                      {title}
                    </Text>
                    {subtitle ? (
                      <Text variant="small" color="muted" numberOfLines={4} maxFontSizeMultiplier={PINNED_GROWTH}>
                        {subtitle}
                      </Text>
                    ) : null}
                  </View>
                  <IconButton icon="close" variant="plain" label={t('common.close')} onPress={onClose} />
                </Inline>
                <TypingIn.Provider value={typeIn}>{children}</TypingIn.Provider>
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
        {hasActions && (
          <Inline wrap justify="flex-end" style={[styles.actions, {paddingBottom: foot}]}>
            {secondAction ? <Button variant="secondary" {...secondAction} /> : null}
            {action ? <Button {...action} /> : null}
          </Inline>
        )}
      </KeyboardSafe>
    </View>
  );
}

export type SheetProps = PanelProps & {open?: boolean};

export function Sheet({open = true, ...panel}: SheetProps) {
  return open ? (
    <Layer label={panel.title} onBack={panel.onClose}>
      <Panel {...panel} />
    </Layer>
  ) : null;
}

export function SheetPage(panel: Omit<PanelProps, 'onClose'>) {
  const navigation = useNavigation();
  return <Sheet {...panel} onClose={() => navigation.goBack()} />;
}

const useStyles = themedStyles(({colors, radius, size, dark}) => ({
  scrim: {flex: 1, backgroundColor: faded(colors.black, dark ? 0.6 : 0.42)},
  frame: {flex: 1, width: '100%', maxWidth: size.content, alignSelf: 'center', pointerEvents: 'box-none'},
  ground: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    pointerEvents: 'none',
  },
  grip: {
    width: 36,
    height: 4,
    marginVertical: 10,
    alignSelf: 'center',
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
  content: {gap: space.lg, paddingHorizontal: space.lg},
  actions: {
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    marginTop: -1,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    backgroundColor: colors.card,
  },
  head: {marginRight: -space.md, marginBottom: -space.xs},
  titles: {flex: 1},
}));
