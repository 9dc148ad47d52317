import {createContext, useCallback, useContext, useEffect, useRef} from 'react';
import type {LayoutChangeEvent, NativeScrollEvent, ScrollView, View} from 'react-native';
import {space} from '@/theme';

export const TypingIn = createContext<((box: View | null) => void) | null>(null);

/**
 * Keeps the focused field and the line below it in sight, `foot` above a scroll view's lower edge. The system scrolls
 * it at most to the keyboard's edge, which is where the main action is.
 */
export function useFieldInSight(foot: number) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const sight = useRef({offset: 0, height: 0, box: null as View | null});

  const typeIn = useCallback(
    (box: View | null) => {
      sight.current.box = box;
      if (box && content.current && sight.current.height > 0) {
        box.measureLayout(content.current, (_left, top, _width, boxHeight) => {
          const withLineBelow = top + boxHeight + space.xl + foot - sight.current.height;
          const y = Math.min(withLineBelow, top - space.xl);
          if (y > sight.current.offset) {
            scroll.current?.scrollTo({y, animated: false});
          }
        });
      }
    },
    [foot],
  );

  const scrollProps = {
    ref: scroll,
    keyboardShouldPersistTaps: 'handled',
    onScroll({nativeEvent}: {nativeEvent: NativeScrollEvent}) {
      sight.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout({nativeEvent}: LayoutChangeEvent) {
      sight.current.height = nativeEvent.layout.height;
      typeIn(sight.current.box);
    },
  } as const;
  return {scrollProps, content, typeIn};
}

/** The ref for a field's box, which is kept in sight while it has the focus. */
export function useBoxInSight(focused: boolean) {
  const box = useRef<View>(null);
  const typeIn = useContext(TypingIn);
  useEffect(() => {
    if (focused && typeIn) {
      typeIn(box.current);
      return () => typeIn(null);
    }
  }, [focused, typeIn]);
  return box;
}
