import {faded, palettes, type Tone} from './colors';
import {fonts, radius, size, space, typeScale} from './scales';

function themeFor(mode: keyof typeof palettes) {
  const colors = palettes[mode];
  const dark = mode === 'dark';
  const shade = (opacity: number) => faded(dark ? colors.black : colors.text, opacity);
  return {
    dark,
    colors,
    space,
    radius,
    size,
    fonts,
    type: typeScale,
    /** The soft ground on which that tone's own text keeps a contrast of 4.5. Its bright shade fades without going grey. */
    tint: (tone: Tone) => (tone === 'muted' ? colors.inset : faded(palettes.dark[tone], dark ? 0.1 : 0.13)),
    shadow: {card: `0 2px 10px ${shade(0.04)}`, floating: `0 6px 18px ${shade(0.24)}`},
  };
}

export type Theme = ReturnType<typeof themeFor>;

export const themes = {light: themeFor('light'), dark: themeFor('dark')};
