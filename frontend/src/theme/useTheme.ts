import { Appearance } from 'react-native';
import { create } from 'zustand';

import { darkColors, lightColors, type Colors } from './colors';
import { createNavigationTheme, createPaperTheme } from './libraryThemes';

function createTheme(colors: Colors, isDark: boolean) {
  return {
    colors,
    isDark,
    paper: createPaperTheme(colors, isDark),
    navigation: createNavigationTheme(colors, isDark),
  };
}

const lightTheme = createTheme(lightColors, false);
const darkTheme = createTheme(darkColors, true);

function getSystemTheme() {
  return Appearance.getColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** One subscription serves every component, so all of them switch in the same render. */
export const useTheme = create(getSystemTheme);

Appearance.addChangeListener(() => useTheme.setState(getSystemTheme(), true));
