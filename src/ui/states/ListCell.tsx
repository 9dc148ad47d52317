import {useLayoutEffect, useRef, type Ref} from 'react';
import {View, type ViewProps} from 'react-native';

/** A row's size can be reported after the list has shrunk, and FlashList throws if told of a row that it has lost. */
export function ListCell({onLayout, style, children, ref}: ViewProps & {ref?: Ref<View>}) {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = undefined;
    };
  }, [onLayout]);
  return (
    <View ref={ref} style={style} onLayout={event => report.current?.(event)}>
      {children}
    </View>
  );
}
