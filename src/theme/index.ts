export {APPEARANCES, AppearanceProvider, useAppearance, useTheme, type Appearance} from './appearance';
export {faded, type ColorName, type Tone} from './colors';
export {fonts, radius, size, space} from './scales';
export {themedStyles} from './themedStyles';
export type {Theme} from './themes';
