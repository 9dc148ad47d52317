import {Text} from '@/ui';
import type {Difference} from '../describe';

export function DifferenceLine({label, was, now, brief}: Difference & {brief?: boolean}) {
  return (
    <Text variant="small" color="muted" numberOfLines={brief ? 3 : undefined}>
      {label}: {was !== undefined && `${was} → `}
      <Text variant="label">{now}</Text>
    </Text>
  );
}
