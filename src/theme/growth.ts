import {Dimensions} from 'react-native';

/** For what stays on screen while the content scrolls, and would otherwise crowd it out. */
export const PINNED_GROWTH = 1.5;

/** The width of an amount's average character, in parts of its font size. */
export const DIGIT_WIDTH = 0.57;

/** The most that a page, a card and an icon take from a figure's line. */
const MARGINS = 108;

/** How far the phone's text size may enlarge a text. Small type doubles, and a figure stops before it would break. */
export function mostGrowth(fontSize: number, figure?: string) {
  const most = fontSize <= 14 ? 2 : 1 + 12 / fontSize;
  if (!figure) {
    return most;
  }
  const {width, height} = Dimensions.get('screen');
  const letters = Math.max(...figure.split(' ').map(word => word.length));
  const fitting = (Math.min(width, height) - MARGINS) / (letters * DIGIT_WIDTH * fontSize);
  return Math.max(1, Math.min(most, fitting));
}
