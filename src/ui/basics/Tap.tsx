import {Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): unknown;
}

export function Tap({role = 'button', style, disabled, onPress, ...rest}: Props) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({pressed}) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.5},
});
