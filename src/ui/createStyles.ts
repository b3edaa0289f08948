import { StyleSheet } from 'react-native';

import type { Theme } from '@/theme';

import { useTheme } from './ThemeProvider';

/** Returns a hook that yields the styles for the current theme, built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    'use no memo'; // The React Compiler would hoist this hook out of its closure.
    return getStyles(useTheme());
  };
}
