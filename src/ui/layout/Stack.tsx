import {Children, isValidElement, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {sharedStyle, space} from '@/theme';
import {useHasRoom} from './room';

interface Props {
  children: ReactNode;
  gap?: keyof typeof space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that is left. */
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
}

const spacing = sharedStyle(
  (gap: keyof typeof space, alignItems: Props['align'], justifyContent: Props['justify']) => ({
    gap: space[gap],
    alignItems,
    justifyContent,
  }),
);

export function Stack({children, gap = 'md', align, justify, grow, style}: Props) {
  return <View style={[spacing(gap, align, justify), grow && styles.grow, style]}>{children}</View>;
}

export function Inline({gap = 'sm', align = 'center', wrap, style, ...rest}: Props & {wrap?: boolean}) {
  return <Stack gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

export function Pair({children}: {children: ReactNode}) {
  const sideBySide = useHasRoom();
  return (
    <Stack style={sideBySide && styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} style={sideBySide && styles.grow}>
            {child}
          </View>
        ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
  grow: {flex: 1},
});
