import path from 'node:path';

// @ts-expect-error The type declaration of nativewind/preset is empty.
import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { FONT_FAMILIES, PALETTES } from './src/lib/theme';

// ThemeProvider sets each variable for the current colour scheme.
const colors = Object.keys(PALETTES.light).map((token) => [token, `var(--color-${token})`]);
const fontFamilies = Object.entries(FONT_FAMILIES).map(([weight, family]) => [
  `inter-${weight}`,
  family,
]);

export default {
  content: ['src', 'dev'].map((directory) => path.join(__dirname, directory, '**/*.tsx')),
  presets: [nativewindPreset],
  darkMode: 'class',
  theme: {
    extend: {
      colors: Object.fromEntries(colors),
      fontFamily: Object.fromEntries(fontFamilies),
      fontSize: { xs: ['13px', '18px'], '3xl': ['28px', '34px'] },
      borderRadius: { card: '20px', control: '14px' },
      spacing: { 18: '72px' },
    },
  },
} satisfies Config;
