import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {DARK_COLORS, LIGHT_COLORS, type Colors} from './colors';

export type ThemeName = 'dark' | 'light';

export interface Theme {
  name: ThemeName;
  colors: Colors;
}

export const THEMES: Record<ThemeName, Theme> = {
  dark: {name: 'dark', colors: DARK_COLORS},
  light: {name: 'light', colors: LIGHT_COLORS},
};

export const ThemeContext = createContext<Theme>(THEMES.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds the style sheet once for each theme, and returns a hook that picks the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = {
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
    light: StyleSheet.create(buildStyles(THEMES.light)),
  };
  return function useStyles(): Styles {
    return stylesByTheme[useTheme().name];
  };
}
