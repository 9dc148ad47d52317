import {useContext, type ReactNode} from 'react';
import {Modal, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {useInFront} from '@/lib/useInFront';
import {Covered} from './covered';
import {InterruptionOutlet} from './Interruption';
import {ToastOutlet} from './ToastOutlet';

interface Props {
  label: string;
  onBack(): void;
  children: ReactNode;
}

/** A window of its own above the screen. It takes the back button, and goes when its screen is covered. */
export function Layer({label, onBack, children}: Props) {
  const inFront = useInFront();
  if (useContext(Covered) || !inFront) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onBack}>
      <GestureHandlerRootView style={styles.fill}>
        <SafeAreaProvider>
          <InterruptionOutlet />
          {children}
          <ToastOutlet />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
