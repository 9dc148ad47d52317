import {useSyncExternalStore} from 'react';
import {View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {faded, themedStyles, useTheme} from '@/theme';
import {Icon} from '../basics/Icon';
import {Tap} from '../basics/Tap';
import {Text} from '../basics/Text';
import {currentToast, toast, watchToast} from './toast';
import {topmostHook} from './topmost';

const MARKS = {
  success: {icon: 'check', tone: 'success'},
  error: {icon: 'exclamation-thick', tone: 'danger'},
  info: {icon: 'information-variant', tone: 'info'},
} as const;

// Each window has an outlet, and only the one opened last shows the toast.
const useIsTopmost = topmostHook();

export function ToastOutlet() {
  const styles = useStyles();
  const {colors} = useTheme();
  const shown = useSyncExternalStore(watchToast, currentToast);
  const topmost = useIsTopmost();
  if (!shown || !topmost) {
    return null;
  }
  const {kind, message, action} = shown;
  return (
    <SafeAreaView edges={['top']} style={styles.place}>
      <View role={kind === 'error' ? 'alert' : 'status'} style={[styles.pill, !action && styles.untouchable]}>
        <View style={[styles.mark, {backgroundColor: colors[MARKS[kind].tone]}]}>
          <Icon name={MARKS[kind].icon} size={18} color="onAccent" />
        </View>
        <Text weight="medium" color="onInk" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Tap
            hitSlop={8}
            style={styles.action}
            onPress={() => {
              toast.hide();
              action.onPress();
            }}>
            <Text variant="label" color="onInk">
              {action.label}
            </Text>
          </Tap>
        )}
      </View>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(({colors, space, radius, shadow}) => ({
  place: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    padding: space.sm,
    pointerEvents: 'box-none',
  },
  pill: {
    maxWidth: '100%',
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 10,
    borderRadius: radius.sheet,
    backgroundColor: colors.ink,
    boxShadow: shadow.floating,
  },
  untouchable: {pointerEvents: 'none'},
  mark: {width: 28, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill},
  message: {flexShrink: 1, paddingHorizontal: 10},
  action: {
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderRadius: radius.pill,
    backgroundColor: faded(colors.onInk, 0.16),
  },
}));
