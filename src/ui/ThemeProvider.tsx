import { createContext, use, type ReactNode } from 'react';

import { fillThemes, themes, type ColorScheme, type Fill, type Theme } from '@/theme';

import { FontScaleContext } from './useScaledText';

const ThemeContext = createContext(themes.light);

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  fontScale?: number;
  children: ReactNode;
}

export function ThemeProvider({
  colorScheme,
  fontScale = 1,
  children,
}: ThemeProviderProps): ReactNode {
  return (
    <ThemeContext value={themes[colorScheme]}>
      <FontScaleContext value={fontScale}>{children}</FontScaleContext>
    </ThemeContext>
  );
}

interface FillThemeProviderProps {
  fill: Fill | undefined;
  children: ReactNode;
}

/** Gives `children` the colours that are legible on `fill`, in either colour scheme. */
export function FillThemeProvider({ fill, children }: FillThemeProviderProps): ReactNode {
  const theme = useTheme();
  return <ThemeContext value={fill ? fillThemes[fill] : theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
