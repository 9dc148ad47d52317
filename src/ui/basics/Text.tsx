import {Text as NativeText, type TextProps as NativeTextProps, type TextStyle} from 'react-native';
import {useTheme, type ColorName, type Theme} from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof Theme['type'];
  color?: ColorName;
  weight?: keyof Theme['fonts'];
  align?: 'left' | 'center' | 'right';
  /** Digits of one width, so that amounts line up. Always so in `display` and `figure`. */
  tabular?: boolean;
}

export function Text({variant = 'body', color = 'text', weight, align, tabular, style, ...rest}: TextProps) {
  const {type, colors, fonts} = useTheme();
  const look: TextStyle = {
    ...type[variant],
    color: colors[color],
    textAlign: align,
    ...(weight && {fontFamily: fonts[weight]}),
    ...((tabular || variant === 'display' || variant === 'figure') && {fontVariant: ['tabular-nums']}),
  };
  return <NativeText maxFontSizeMultiplier={type[variant].fontSize > 18 ? 1.4 : 2} style={[look, style]} {...rest} />;
}
