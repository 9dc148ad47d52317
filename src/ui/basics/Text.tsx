import {Text as NativeText, type TextProps as NativeTextProps, type TextStyle} from 'react-native';
import {fonts, sharedStyle, typeScale, useTheme, type ColorName, type Theme} from '@/theme';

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

export function Text({variant = 'body', color = 'text', weight, align, tabular, style, ...rest}: TextProps) {
  const look = lookOf(variant, useTheme().colors[color], weight, align, tabular);
  const mostGrowth = typeScale[variant].fontSize > 18 ? 1.4 : 2;
  return <NativeText maxFontSizeMultiplier={mostGrowth} style={style ? [look, style] : look} {...rest} />;
}
