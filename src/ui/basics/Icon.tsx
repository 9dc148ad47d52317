import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {useTheme, type ColorName} from '@/theme';

export type IconName = MaterialDesignIconsIconName;

/** Decoration: the control or text beside it carries the meaning. */
export function Icon({name, size = 20, color = 'text'}: {name: IconName; size?: number; color?: ColorName}) {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}
