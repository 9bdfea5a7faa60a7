import {createContext, useContext, useMemo} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {useColorScheme, useWindowDimensions} from 'react-native';
import {computeLayout} from './layout';
import type {Layout, TextSize} from './layout';
import {darkPalette, lightPalette} from './palette';
import type {Palette} from './palette';

const PaletteContext = createContext(lightPalette);
const LayoutContext = createContext<Layout | null>(null);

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
      <LayoutContext value={layout}>{children}</LayoutContext>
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
