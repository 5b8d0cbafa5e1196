import { useColorScheme } from 'react-native';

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

export function useTheme() {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}
