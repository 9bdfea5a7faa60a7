export const TEXT_SIZES = ['standard', 'large', 'extraLarge'] as const;
export type TextSize = (typeof TEXT_SIZES)[number];

const TEXT_SIZE_MULTIPLIERS: Record<TextSize, number> = {
  standard: 1,
  large: 1.4,
  extraLarge: 2,
};
const MAX_COMBINED_FONT_SCALE = 2;
const LARGE_TEXT_MIN_FONT_SCALE = 1.3;
const NARROW_MAX_WIDTH = 359;
const WIDE_MIN_WIDTH = 768;

export interface Layout {
  width: number;
  isNarrow: boolean;
  isWide: boolean;
  /** True when rows should stack vertically to make room for their text. */
  isLargeText: boolean;
  /** The system font scale combined with the Text size setting. */
  fontScale: number;
  systemFontScale: number;
}

/**
 * textSize never raises fontScale above MAX_COMBINED_FONT_SCALE. A
 * systemFontScale above that limit is honoured unchanged.
 */
export function computeLayout(
  width: number,
  systemFontScale: number,
  textSize: TextSize,
): Layout {
  const fontScale = Math.min(
    systemFontScale * TEXT_SIZE_MULTIPLIERS[textSize],
    Math.max(systemFontScale, MAX_COMBINED_FONT_SCALE),
  );
  return {
    width,
    isNarrow: width <= NARROW_MAX_WIDTH,
    isWide: width >= WIDE_MIN_WIDTH,
    isLargeText: fontScale >= LARGE_TEXT_MIN_FONT_SCALE,
    fontScale,
    systemFontScale,
  };
}
