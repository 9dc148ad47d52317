import {View} from 'react-native';
import {themedStyles, type ColorName} from '@/theme';
import {Text} from '../basics/Text';
import {Stack} from '../layout/Stack';
import {present, type Optional} from '@/lib/present';

export interface Line {
  label: string;
  value: string;
  note?: string;
  color?: ColorName;
}

function LineView({label, value, note, color, total}: Line & {total?: boolean}) {
  const styles = useStyles();
  return (
    <View accessible style={[styles.line, total && styles.total]}>
      <View style={styles.label}>
        <Text variant={total ? 'large' : 'body'} color={total ? 'text' : 'muted'} weight={total ? 'bold' : 'regular'}>
          {label}
        </Text>
        {note ? (
          <Text variant="caption" color="muted">
            {note}
          </Text>
        ) : null}
      </View>
      <Text
        variant={total ? 'large' : 'body'}
        weight={total ? 'bold' : 'medium'}
        color={color}
        align="right"
        tabular
        style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

export function Breakdown({lines, total}: {lines: Optional<Line>[]; total?: Optional<Line>}) {
  return (
    <Stack gap="sm">
      {present(lines).map((line, index) => (
        <LineView key={index} {...line} />
      ))}
      {total ? <LineView total {...total} /> : null}
    </Stack>
  );
}

const useStyles = themedStyles(({colors, space}) => ({
  // A value too long to stand beside its label takes the next line.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'flex-start',
    columnGap: space.md,
  },
  total: {paddingTop: space.md, marginTop: space.xs, borderTopWidth: 1, borderColor: colors.outline},
  label: {flexGrow: 1, flexBasis: '34%'},
  value: {maxWidth: '100%'},
}));
