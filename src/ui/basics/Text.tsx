import {memo} from 'react';
import {Text as NativeText, type TextProps as NativeTextProps, type TextStyle} from 'react-native';
import {fonts, mostGrowth, sharedStyle, typeScale, useTheme, type ColorName, type Theme} from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof Theme['type'];
  color?: ColorName;
  weight?: keyof Theme['fonts'];
  align?: 'left' | 'center' | 'right';
  /** Digits of one width, so that amounts line up. Always so in `display` and `figure`. */
  tabular?: boolean;
}

const lookOf = sharedStyle(
  (
    variant: keyof Theme['type'],
    color: string,
    weight: TextProps['weight'],
    align: TextProps['align'],
    tabular?: boolean,
  ): TextStyle => ({
    ...typeScale[variant],
    color,
    textAlign: align,
    ...(weight && {fontFamily: fonts[weight]}),
    ...((tabular || variant === 'display' || variant === 'figure') && {fontVariant: ['tabular-nums']}),
  }),
);

export const Text = memo(function AnyText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  tabular,
  style,
  ...rest
}: TextProps) {
  const look = lookOf(variant, useTheme().colors[color], weight, align, tabular);
  const growth = mostGrowth(typeScale[variant].fontSize, rest.children);
  return <NativeText maxFontSizeMultiplier={growth} style={style ? [look, style] : look} {...rest} />;
});
