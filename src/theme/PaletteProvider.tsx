import {createContext, useContext, useMemo} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {useColorScheme, useWindowDimensions} from 'react-native';
import {MD3DarkTheme, MD3LightTheme, PaperProvider} from 'react-native-paper';
import type {MD3Theme} from 'react-native-paper';
import {computeLayout} from './layout';
import type {Layout, TextSize} from './layout';
import {darkPalette, lightPalette} from './palette';
import type {Palette} from './palette';

const PaletteContext = createContext(lightPalette);
const LayoutContext = createContext<Layout | null>(null);

function buildPaperTheme(baseTheme: MD3Theme, palette: Palette): MD3Theme {
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      background: palette.page,
      surface: palette.card,
      surfaceVariant: palette.divider,
      onSurface: palette.text,
      onSurfaceVariant: palette.secondaryText,
      outline: palette.controlBorder,
      error: palette.dangerText,
      backdrop: palette.scrim,
    },
  };
}

const lightPaperTheme = buildPaperTheme(MD3LightTheme, lightPalette);
const darkPaperTheme = buildPaperTheme(MD3DarkTheme, darkPalette);

interface PaletteProviderProps {
  textSize?: TextSize;
  children: ReactNode;
}

export function PaletteProvider({
  textSize = 'standard',
  children,
}: PaletteProviderProps): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const {width, fontScale} = useWindowDimensions();
  const layout = useMemo(
    () => computeLayout(width, fontScale, textSize),
    [width, fontScale, textSize],
  );
  return (
    <PaletteContext value={isDark ? darkPalette : lightPalette}>
      <LayoutContext value={layout}>
        <PaperProvider theme={isDark ? darkPaperTheme : lightPaperTheme}>
          {children}
        </PaperProvider>
      </LayoutContext>
    </PaletteContext>
  );
}

/** Renders a subtree, such as the video call, dark in either system mode. */
export function DarkPaletteScope({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <PaletteContext value={darkPalette}>{children}</PaletteContext>;
}

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

export function useLayout(): Layout {
  const layout = useContext(LayoutContext);
  if (!layout) {
    throw new Error('useLayout requires a PaletteProvider ancestor');
  }
  return layout;
}
