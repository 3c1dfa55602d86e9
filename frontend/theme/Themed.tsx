import { DarkTheme, DefaultTheme, LocaleProvider, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme, View } from 'react-native';
import {
  configureFonts,
  DefaultTheme as paper,
  ThemeProvider as PaperThemeProvider,
  type MD3Theme,
} from 'react-native-paper';
import { applyAppearance } from '@/device/appearance';
import { direction, rootDirectionProps } from '@/device/direction';
import { usePreferences } from '@/stores/preferences';
import './global.css';
import { cssName, palettes, type Scheme } from './palette';
import { fonts } from './typography';
import { SchemeContext } from './usePalette';

interface Looks {
  paper: MD3Theme;
  router: Theme;
  variables: Record<string, string>;
}

const channels = (hex: string): string =>
  [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');

function looksOf(scheme: Scheme): Looks {
  const palette = palettes[scheme];
  const router = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const background = palette.surfaceContainerLow;
  return {
    paper: {
      ...paper,
      // Importing Paper's dark theme would bring its whole index into the bundle.
      dark: scheme === 'dark',
      roundness: 8,
      fonts: configureFonts({
        config: { fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0 },
      }),
      colors: {
        ...paper.colors,
        ...palette,
        background,
        surface: background,
        surfaceVariant: palette.surfaceContainerHighest,
        backdrop: 'rgba(0, 0, 0, 0.45)',
      },
    },
    router: {
      ...router,
      colors: {
        ...router.colors,
        background,
        primary: palette.primary,
        card: palette.surfaceContainer,
        text: palette.onSurface,
        border: palette.outlineVariant,
      },
    },
    variables: Object.fromEntries(
      Object.entries(palette).map(([role, hex]) => [`--${cssName(role)}`, channels(hex)]),
    ),
  };
}

const looks = { light: looksOf('light'), dark: looksOf('dark') };

/** Hands the chosen palette and the writing direction to every library that draws. */
export function Themed({ children }: PropsWithChildren): ReactElement {
  const theme = usePreferences((state) => state.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? system : theme;
  const { paper, router, variables } = looks[scheme];
  useLayoutEffect(() => applyAppearance(theme), [theme]);

  return (
    <SchemeContext value={scheme}>
      <PaperThemeProvider theme={paper}>
        <ThemeProvider value={router}>
          <LocaleProvider direction={direction}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            <View {...rootDirectionProps} className="flex-1" style={vars(variables)}>
              {children}
            </View>
          </LocaleProvider>
        </ThemeProvider>
      </PaperThemeProvider>
    </SchemeContext>
  );
}
