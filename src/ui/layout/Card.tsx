import {Children, isValidElement, type ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {themedStyles} from '@/theme';
import {Tap} from '../basics/Tap';

interface Props {
  children: ReactNode;
  /** A quieter ground, for a live summary. */
  inset?: boolean;
  onPress?(): unknown;
  style?: StyleProp<ViewStyle>;
}

export function Card({children, inset, onPress, style}: Props) {
  const styles = useStyles();
  const look = [inset ? styles.inset : styles.card, styles.padded, style];
  return onPress ? (
    <Tap onPress={onPress} style={look}>
      {children}
    </Tap>
  ) : (
    <View style={look}>{children}</View>
  );
}

export function RowGroup({children}: {children: ReactNode}) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return rows.length === 0 ? null : (
    <View style={styles.card}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.rule}>
          {row}
        </View>
      ))}
    </View>
  );
}

export function Rule() {
  return <View style={useStyles().rule} />;
}

const useStyles = themedStyles(({colors, radius, space, shadow}) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadow.card,
  },
  inset: {backgroundColor: colors.inset, borderRadius: radius.card},
  padded: {padding: space.lg, gap: space.md},
  rule: {borderTopWidth: 1, borderColor: colors.border},
}));
