import {StyleSheet} from 'react-native';
import {useTheme} from './appearance';
import {themes, type Theme} from './themes';

/** At the foot of a file: `const useStyles = themedStyles(({colors, space}) => ({...}))`. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(describe: (theme: Theme) => Styles) {
  const light = StyleSheet.create<Styles>(describe(themes.light));
  const dark = StyleSheet.create<Styles>(describe(themes.dark));
  return function useStyles(): Styles {
    return useTheme().dark ? dark : light;
  };
}
