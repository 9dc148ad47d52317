import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAccess, useStoreQuery, useSyncFact} from '@/session/hooks';
import {PINNED_GROWTH, themedStyles} from '@/theme';
import {Button, Icon, Inline, Text} from '@/ui';
import {holdsNewerRecords} from '../queries';

const ICONS = {
  sessionLost: 'account-alert-outline',
  offline: 'cloud-off-outline',
  clockWrong: 'clock-alert-outline',
  needsUpdate: 'update',
} as const;

/** The banner above every screen, for when work is not reaching the server, or the clock or the app is out of date. */
export function StatusStrip({onSignIn, children}: {onSignIn(): void; children: ReactNode}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {access} = useAccess();
  const connection = useSyncFact(status => status.connection);
  const clockErrorMs = useSyncFact(status => status.clockErrorMs);
  const needsUpdate = useStoreQuery(holdsNewerRecords).data;
  const trouble =
    (access === 'sessionLost' && access) ||
    (connection === 'offline' && connection) ||
    (needsUpdate && 'needsUpdate') ||
    (clockErrorMs !== 0 && 'clockWrong');
  return (
    <>
      {trouble && (
        <View role="status" aria-live="polite" style={[styles.strip, {paddingTop: insets.top}]}>
          <Inline style={styles.line}>
            <Icon name={ICONS[trouble]} size={16} color="warning" />
            <Text
              variant="caption"
              weight="medium"
              color="warning"
              maxFontSizeMultiplier={PINNED_GROWTH}
              style={styles.words}>
              {t(`auth.strip.${trouble}`)}
            </Text>
            {trouble === 'sessionLost' && <Button variant="plain" label={t('auth.signIn')} onPress={onSignIn} />}
          </Inline>
        </View>
      )}
      <SafeAreaInsetsContext.Provider value={trouble ? {...insets, top: 0} : insets}>
        {children}
      </SafeAreaInsetsContext.Provider>
    </>
  );
}

const useStyles = themedStyles(({space, tint}) => ({
  strip: {backgroundColor: tint('warning')},
  line: {justifyContent: 'center', paddingHorizontal: space.lg, paddingVertical: space.sm},
  words: {flexShrink: 1},
}));
