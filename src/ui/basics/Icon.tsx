import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {memo} from 'react';
import {useTheme, type ColorName} from '@/theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration: the control or text beside it carries the meaning. */
export const Icon = memo(function AnyIcon({name, size = 20, color = 'text'}: Props) {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
});
