import {useEffect, type ReactNode} from 'react';
import {AccessibilityInfo, StatusBar, View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {LanguageProvider} from '@/i18n/LanguageProvider';
import {DEFAULT_STYLE} from '@/lib/format';
import {FormatProvider} from '@/lib/useFormat';
import {useServices} from '@/lib/useServices';
import {AppearanceProvider, themedStyles, useTheme} from '@/theme';
import {currentToast, watchToast} from './overlays/toast';
import {ToastOutlet} from './overlays/ToastOutlet';

function Ground({children}: {children: ReactNode}) {
  const styles = useStyles();
  return (
    <View style={styles.ground}>
      <StatusBar barStyle={useTheme().dark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        {children}
        <ToastOutlet />
      </SafeAreaProvider>
    </View>
  );
}

export function KitProvider({children}: {children: ReactNode}) {
  const {preferences, haptics} = useServices();
  useEffect(
    () =>
      watchToast(() => {
        const shown = currentToast();
        if (shown) {
          AccessibilityInfo.announceForAccessibility(shown.message);
        }
        if (shown?.kind === 'success') {
          haptics.success();
        } else if (shown?.kind === 'error') {
          haptics.failure();
        }
      }),
    [haptics],
  );
  return (
    <LanguageProvider>
      <AppearanceProvider storage={preferences}>
        <FormatProvider {...DEFAULT_STYLE}>
          <Ground>{children}</Ground>
        </FormatProvider>
      </AppearanceProvider>
    </LanguageProvider>
  );
}

const useStyles = themedStyles(({colors}) => ({ground: {flex: 1, backgroundColor: colors.page}}));
