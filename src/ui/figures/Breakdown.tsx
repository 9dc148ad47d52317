import {View} from 'react-native';
import {themedStyles, type ColorName} from '@/theme';
import {Text} from '../basics/Text';
import {useHasRoom} from '../layout/room';
import {Stack} from '../layout/Stack';
import {present, type Optional} from '@/lib/present';

export interface Line {
  label: string;
  value: string;
  note?: string;
  color?: ColorName;
}

/** Inter widens the hyphens of a loan's number along with its digits. */
const isFigure = (value: string) => !value.includes('-');

function LineView({label, value, note, color, total, roomy}: Line & {total?: boolean; roomy: boolean}) {
  const styles = useStyles();
  return (
    <View accessible style={[styles.line, total && styles.total]}>
      <View style={roomy ? styles.label : styles.wholeLabel}>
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
        tabular={isFigure(value)}
        style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

export function Breakdown({lines, total}: {lines: Optional<Line>[]; total?: Optional<Line>}) {
  const roomy = useHasRoom();
  return (
    <Stack gap="sm">
      {present(lines).map((line, index) => (
        <LineView key={index} roomy={roomy} {...line} />
      ))}
      {total ? <LineView total roomy={roomy} {...total} /> : null}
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
  label: {flexGrow: 1, flexBasis: '38%'},
  wholeLabel: {flexGrow: 1, maxWidth: '100%'},
  value: {maxWidth: '100%'},
}));
