export {APPEARANCES, AppearanceProvider, useAppearance, useTheme, type Appearance} from './appearance';
export {faded, type ColorName, type Tone} from './colors';
export {DIGIT_WIDTH, mostGrowth, PINNED_GROWTH} from './growth';
export {fonts, radius, size, space, typeScale} from './scales';
export {sharedStyle} from './sharedStyle';
export {themedStyles} from './themedStyles';
export type {Theme} from './themes';
