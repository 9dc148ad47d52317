import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';
import {themedStyles, useTheme} from '@/theme';
import {TypingIn, useFieldInSight} from './fieldInSight';
import {KeyboardSafe} from './KeyboardSafe';

export function GlowPage({children, centred}: {children: ReactNode; centred?: boolean}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {scrollProps, content, typeIn} = useFieldInSight(0);
  return (
    <View style={styles.page}>
      <View aria-hidden style={styles.glow}>
        <Svg width="100%" height="100%">
          <Defs>
            <RadialGradient id="glow" cx="70%" cy="0%" fx="70%" fy="0%" r="100%">
              <Stop offset="0" stopColor={colors.accent} stopOpacity={0.2} />
              <Stop offset="1" stopColor={colors.accentEnd} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#glow)" />
        </Svg>
      </View>
      <KeyboardSafe>
        <SafeAreaView style={styles.fill}>
          <ScrollView scrollEventThrottle={100} contentContainerStyle={styles.tall} {...scrollProps}>
            <View ref={content} collapsable={false} style={[styles.content, centred && styles.centred]}>
              <TypingIn.Provider value={typeIn}>{children}</TypingIn.Provider>
            </View>
          </ScrollView>
        </SafeAreaView>
      </KeyboardSafe>
    </View>
  );
}

const useStyles = themedStyles(({colors, space}) => ({
  page: {flex: 1, backgroundColor: colors.page},
  fill: {flex: 1},
  tall: {flexGrow: 1},
  glow: {position: 'absolute', top: 0, left: 0, right: 0, height: 380},
  content: {flexGrow: 1, width: '100%', maxWidth: 480, alignSelf: 'center', gap: space.lg, padding: space.xl},
  centred: {justifyContent: 'center'},
}));
