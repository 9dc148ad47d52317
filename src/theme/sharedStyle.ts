import {StyleSheet, type TextStyle} from 'react-native';

/** For a style that follows from a few props. Each combination is made once, so drawing it again costs nothing. */
export function sharedStyle<Choices extends (string | number | boolean | undefined)[], Style extends TextStyle>(
  describe: (...choices: Choices) => Style,
) {
  const made = new Map<string, Style>();
  return (...choices: Choices) => {
    const key = choices.join();
    const style = made.get(key) ?? StyleSheet.create({style: describe(...choices)}).style;
    made.set(key, style);
    return style;
  };
}
