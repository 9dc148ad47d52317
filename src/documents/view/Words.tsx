import {StyleSheet, Text, type StyleProp, type TextStyle} from 'react-native';
import {requiredContext} from '@/lib/requiredContext';
import {mostGrowth} from '@/theme';
import type {Cell} from '../model';
import type {Pen} from './pen';

export const [PenProvider, usePen] = requiredContext<Pen>('a document');

interface Props {
  /** Nothing is drawn for undefined. An empty cell keeps its place. */
  cell: Cell | undefined;
  style: StyleProp<TextStyle>;
}

export function Words({cell, style}: Props) {
  const {text, thermal} = usePen();
  if (cell === undefined) {
    return null;
  }
  const words = text(cell);
  const growth = mostGrowth(StyleSheet.flatten(style)?.fontSize ?? 0, words);
  // The paper is the same width whatever the phone's text size.
  return (
    <Text style={style} allowFontScaling={!thermal} maxFontSizeMultiplier={growth}>
      {words}
    </Text>
  );
}
