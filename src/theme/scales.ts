export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;
export const radius = {sm: 8, md: 12, card: 16, sheet: 24, pill: 999} as const;
export const size = {target: 48, content: 680} as const;

/** One family per weight, and never a `fontWeight`: Android would fall back to its own font. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typeScale = {
  display: {fontSize: 30, lineHeight: 40, fontFamily: fonts.bold},
  headline: {fontSize: 24, lineHeight: 34, fontFamily: fonts.bold},
  figure: {fontSize: 20, lineHeight: 28, fontFamily: fonts.bold},
  title: {fontSize: 18, lineHeight: 26, fontFamily: fonts.semibold},
  large: {fontSize: 16, lineHeight: 23, fontFamily: fonts.regular},
  body: {fontSize: 14, lineHeight: 21, fontFamily: fonts.regular},
  label: {fontSize: 13, lineHeight: 19, fontFamily: fonts.semibold},
  small: {fontSize: 13, lineHeight: 19, fontFamily: fonts.regular},
  caption: {fontSize: 12, lineHeight: 17, fontFamily: fonts.regular},
} as const;
