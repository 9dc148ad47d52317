import {useWindowDimensions} from 'react-native';
import {DIGIT_WIDTH, size, typeScale} from '@/theme';
import {Text, type TextProps} from '../basics/Text';

const SIZES = ['display', 'headline', 'figure'] as const;

/** A screen's main amount, at the largest size that keeps it on one line inside a card. */
export function BigFigure({children, ...look}: Pick<TextProps, 'color'> & {children: string}) {
  const room = Math.min(useWindowDimensions().width, size.content) * 0.72;
  const variant = SIZES.find(name => children.length * DIGIT_WIDTH * typeScale[name].fontSize <= room) ?? 'large';
  return (
    <Text variant={variant} weight="bold" tabular {...look}>
      {children}
    </Text>
  );
}
