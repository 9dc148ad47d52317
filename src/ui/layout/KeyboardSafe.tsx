import {useRef, useState, type ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';

/** Gives up only the height that the keyboard covers, so it does nothing in a window that resizes by itself. */
export function KeyboardSafe({children}: {children: ReactNode}) {
  const frame = useRef<View>(null);
  // A banner may stand between the window's top and this view.
  const [top, setTop] = useState(0);
  return (
    <View ref={frame} onLayout={() => frame.current?.measureInWindow((_, y) => setTop(y))} style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        <View style={styles.fill}>{children}</View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
