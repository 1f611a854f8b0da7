import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { type ReactNode, useContext, useEffect } from 'react';
import { Appearance, Platform, useColorScheme, View } from 'react-native';

import { useStoreState } from '@/hooks/use-store-state';
import { ColorSchemeContext } from '@/hooks/use-theme';
import { type Palette, PALETTES } from '@/lib/theme';

function toCssVariables(palette: Palette): Record<string, string> {
  const entries = Object.entries(palette).map(([token, color]) => [`--color-${token}`, color]);
  return vars(Object.fromEntries(entries));
}

function toNavigationTheme(base: typeof DefaultTheme, palette: Palette): typeof DefaultTheme {
  const { primary, background, surface: card, foreground: text, border } = palette;
  return { ...base, colors: { ...base.colors, primary, background, card, text, border } };
}

const CSS_VARIABLES = {
  light: toCssVariables(PALETTES.light),
  dark: toCssVariables(PALETTES.dark),
};
const NAVIGATION_THEMES = {
  light: toNavigationTheme(DefaultTheme, PALETTES.light),
  dark: toNavigationTheme(DarkTheme, PALETTES.dark),
};

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const appearance = useStoreState('settings', (state) => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  // Makes the keyboard and the system pickers follow the setting too.
  useEffect(() => {
    if (Platform.OS !== 'web') {
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    }
  }, [appearance]);

  return (
    <ColorSchemeContext value={scheme}>
      <View className="flex-1 bg-background" style={CSS_VARIABLES[scheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}

/** Belongs inside the router, which replaces a navigation theme that is provided above it. */
export function NavigationTheme({ children }: { children: ReactNode }): ReactNode {
  const scheme = useContext(ColorSchemeContext);
  return (
    <NavigationThemeProvider value={NAVIGATION_THEMES[scheme]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </NavigationThemeProvider>
  );
}
