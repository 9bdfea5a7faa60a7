import type {TextStyle} from 'react-native';
import {typography} from './metrics';
import type {TextVariant} from './metrics';
import {useLayout} from './PaletteProvider';

interface ScaledTypography {
  style: TextStyle & {fontSize: number; lineHeight: number};
  maxFontSizeMultiplier: number | undefined;
}

/**
 * Returns the props that size a Text or TextInput. The platform applies the
 * system font scale, so style carries only the Text size setting's share.
 * maxScale limits the combined scale.
 */
export function useTypography(
  variant: TextVariant,
  maxScale?: number,
): ScaledTypography {
  const {fontScale, systemFontScale} = useLayout();
  const targetScale = Math.min(fontScale, maxScale ?? fontScale);
  const multiplier = Math.max(1, targetScale / systemFontScale);
  const {fontSize, lineHeight, fontWeight} = typography[variant];
  return {
    style: {
      fontSize: fontSize * multiplier,
      lineHeight: lineHeight * multiplier,
      fontWeight,
    },
    maxFontSizeMultiplier: maxScale,
  };
}
