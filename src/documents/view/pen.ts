import {useMemo} from 'react';
import {StyleSheet, type TextStyle} from 'react-native';
import {createFormat, type FormatSettings} from '@/lib/format';
import {fonts, themedStyles} from '@/theme';
import {BLACK_INK, type Ink} from '@/theme/paper';
import {cellText, type Cell} from '../model';

function stylesFor(ink: Ink, scale: number, thermal: boolean) {
  const at = (size: number) => Math.round(size * scale);
  const type = (size: number, fontFamily: string, color = ink.text): TextStyle => ({
    color,
    fontFamily,
    fontSize: at(size),
    lineHeight: at(size * 1.45),
  });
  // Thin strokes fade on thermal paper.
  const light = thermal ? fonts.medium : fonts.regular;
  const rule = {borderColor: ink.rule};

  return StyleSheet.create({
    shopName: type(18, fonts.bold),
    subject: type(14, fonts.semibold, ink.accent),
    serial: type(20, fonts.bold),
    large: type(thermal ? 24 : 30, fonts.bold),
    label: type(14, light, ink.muted),
    value: type(14, fonts.medium),
    strong: type(14, fonts.bold),
    prose: type(14, light),
    small: type(12, light, ink.muted),
    cell: type(13, fonts.medium),
    cellStrong: type(13, fonts.bold),
    stampText: type(16, fonts.bold, ink.stamp),
    centred: {textAlign: 'center'},
    right: {textAlign: 'right', fontVariant: ['tabular-nums']},
    fill: {flex: 1},
    fillWide: {flex: 1.4},
    beside: {flexDirection: 'row', alignItems: 'center', columnGap: at(12)},
    stacked: {alignItems: 'center'},
    across: {alignSelf: 'stretch'},
    ruled: {...rule, borderTopWidth: at(1), marginTop: at(12), paddingTop: at(10)},
    gap: {height: at(14)},
    logo: {width: at(thermal ? 80 : 44), height: at(thermal ? 80 : 44), borderRadius: thermal ? 0 : 8},
    stamp: {marginTop: at(10), borderWidth: at(2), borderColor: ink.stamp, borderRadius: at(8), padding: at(2)},
    headline: thermal
      ? {...rule, borderTopWidth: at(1), marginTop: at(8), paddingTop: at(10)}
      : {marginTop: 14, padding: 14, borderRadius: 12, backgroundColor: ink.tint},
    row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: at(12), paddingVertical: at(thermal ? 1 : 4)},
    rowValue: {flexGrow: 1, flexShrink: 1, textAlign: 'right'},
    // Words wrap beside their label. A figure moves to the next line whole.
    rowWords: {flexBasis: '45%', maxWidth: '100%'},
    entry: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: at(10),
      paddingVertical: at(thermal ? 3 : 6),
    },
    entryWords: {flexGrow: 100, flexShrink: 1, flexBasis: '40%'},
    photo: {width: 44, height: 44, borderRadius: 8},
    line: {flexDirection: 'row', columnGap: at(8), paddingVertical: at(6)},
    lineAbove: {...rule, borderTopWidth: 1},
    card: {paddingVertical: at(8)},
    grid: {flexDirection: 'row', flexWrap: 'wrap', columnGap: at(12)},
    wideBox: {flexBasis: '100%'},
    box: {flexBasis: '45%', flexGrow: 1, flexShrink: 1, paddingVertical: at(4)},
    paragraph: {paddingVertical: at(4)},
    signature: {borderTopWidth: at(1), borderColor: ink.text, marginTop: at(44), paddingTop: at(2)},
    footer: {paddingTop: at(12)},
  });
}

/** A printer's dots are finer than a screen's points. */
const THERMAL_SCALE = 1.55;

function penFor(style: FormatSettings, styles: ReturnType<typeof stylesFor>, thermal: boolean) {
  const format = createFormat(style);
  return {thermal, styles, text: (cell: Cell | undefined) => cellText(cell, format)};
}

/** What every piece of one document is drawn with. */
export type Pen = ReturnType<typeof penFor>;

export const thermalPen = (style: FormatSettings) => penFor(style, stylesFor(BLACK_INK, THERMAL_SCALE, true), true);

export function useScreenPen(style: FormatSettings) {
  const styles = useStyles();
  return useMemo(() => penFor(style, styles, false), [style, styles]);
}

const useStyles = themedStyles(({colors, tint}) =>
  stylesFor({...colors, paper: colors.card, tint: tint('accent'), rule: colors.border, stamp: colors.danger}, 1, false),
);
