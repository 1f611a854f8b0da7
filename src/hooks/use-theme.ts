import { createContext, useContext } from 'react';

import { type Palette, PALETTES } from '@/lib/theme';

export type ColorScheme = keyof typeof PALETTES;

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** For props that take a colour value. Views use the token classes, such as `bg-surface`. */
export function usePalette(): Palette {
  return PALETTES[useContext(ColorSchemeContext)];
}
