import {StyleSheet} from 'react-native';
import {space} from '@/theme';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Card} from '../layout/Card';
import {useRoom} from '../layout/room';
import {Inline} from '../layout/Stack';
import {present, type Optional} from '@/lib/present';
import type {Line} from './Breakdown';

export interface Figure extends Line {
  onPress?(): unknown;
}

export function FigureTiles({figures}: {figures: Optional<Figure>[]}) {
  const mostLetters = useRoom() / 25;
  const variant = present(figures).some(({value}) => value.length > mostLetters * 0.7) ? 'large' : 'figure';
  return (
    <Inline wrap gap="md" align="stretch">
      {present(figures).map(({label, value, note, color, onPress}) => (
        // An amount is never cut or broken: a long one is set smaller, and then takes the whole row.
        <Card key={label} onPress={onPress} style={[styles.tile, value.length > mostLetters && styles.wide]}>
          <Inline gap="xs">
            <Text variant="caption" color="muted" style={styles.label}>
              {label}
            </Text>
            {onPress && <Icon name="chevron-right" size={16} color="muted" />}
          </Inline>
          <Text variant={variant} weight="bold" color={color} tabular style={styles.value}>
            {value}
          </Text>
          {note ? (
            <Text variant="caption" color="muted">
              {note}
            </Text>
          ) : null}
        </Card>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1, flexBasis: '40%', gap: 2, padding: space.md},
  wide: {flexBasis: 280, flexShrink: 1},
  label: {flex: 1},
  value: {lineHeight: 28},
});
