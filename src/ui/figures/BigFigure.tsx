import {Text, type TextProps} from '../basics/Text';
import {useRoom} from '../layout/room';

const DIGIT_WIDTHS = [
  ['display', 18],
  ['headline', 14.5],
  ['figure', 12],
] as const;

/** A screen's main amount, at the largest size that keeps it on one line inside a card. */
export function BigFigure({children, ...look}: Pick<TextProps, 'color'> & {children: string}) {
  const room = useRoom() * 0.74;
  const [variant] = DIGIT_WIDTHS.find(([, digit]) => children.length * digit <= room) ?? (['large'] as const);
  return (
    <Text variant={variant} weight="bold" tabular {...look}>
      {children}
    </Text>
  );
}
