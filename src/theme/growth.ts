import {Dimensions} from 'react-native';

/** For what stays on screen while the content scrolls, and would otherwise crowd it out. */
export const PINNED_GROWTH = 1.5;

/** The width of an amount's average character, in parts of its font size. */
export const DIGIT_WIDTH = 0.57;

/** The most that a page, a card and a row's icons take from a line. A sentence may have a button beside it too. */
const MARGINS = {amount: 108, sentence: 160};

const AMOUNTS = /(?:^|\s)\S+\.\d\d\b/g;

/** How far the phone's text size may enlarge a text. Small type doubles, but stops before an amount in it would break. */
export function mostGrowth(fontSize: number, text: unknown) {
  const most = fontSize <= 14 ? 2 : 1 + 12 / fontSize;
  const amounts = typeof text === 'string' && text.match(AMOUNTS);
  if (!amounts) {
    return most;
  }
  const {width, height} = Dimensions.get('screen');
  const room = Math.min(width, height) - MARGINS[amounts[0] === text ? 'amount' : 'sentence'];
  const letters = Math.max(...amounts.map(amount => amount.trim().length));
  return Math.max(1, Math.min(most, room / (letters * DIGIT_WIDTH * fontSize)));
}
