import {usePalette} from './PaletteProvider';
import type {Palette} from './palette';

const stylesByBuilder = new WeakMap<object, Map<Palette, unknown>>();

/** Calls buildStyles once per palette and shares the result between instances. */
export function useThemedStyles<Styles>(
  buildStyles: (palette: Palette) => Styles,
): Styles {
  const palette = usePalette();
  const stylesByPalette = stylesByBuilder.get(buildStyles) ?? new Map();
  if (!stylesByPalette.has(palette)) {
    stylesByPalette.set(palette, buildStyles(palette));
    stylesByBuilder.set(buildStyles, stylesByPalette);
  }
  return stylesByPalette.get(palette);
}
