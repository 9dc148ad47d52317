import {createContext, useEffect, useRef, useState, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {space} from '@/theme';

/** A text box names itself here while it has the focus. */
export const TypingIn = createContext<((box: View | null) => void) | null>(null);

/** The system scrolls a field only to the keyboard's edge, which is where the floating action is. This goes past it. */
export function PageScroll({foot, children}: {foot: number; children: ReactNode}) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);
  const [height, setHeight] = useState(0);
  const [box, setBox] = useState<View | null>(null);

  useEffect(() => {
    if (box && content.current && height > 0) {
      box.measureLayout(content.current, (_left, top, _width, boxHeight) => {
        const withLineBelow = top + boxHeight + space.xl + foot - height;
        const y = Math.min(withLineBelow, top - space.xl);
        if (y > offset.current) {
          scroll.current?.scrollTo({y, animated: false});
        }
      });
    }
  }, [box, foot, height]);

  return (
    <ScrollView
      ref={scroll}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={event => (offset.current = event.nativeEvent.contentOffset.y)}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      <View ref={content} collapsable={false} style={{paddingBottom: foot}}>
        <TypingIn.Provider value={setBox}>{children}</TypingIn.Provider>
      </View>
    </ScrollView>
  );
}
