import type {ReactElement, Ref} from 'react';
import {Text} from 'react-native';
import type {TextProps, TextStyle} from 'react-native';
import {useLayout, usePalette, useTypography} from '../theme';
import type {ColorName, TextVariant} from '../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Limits the font scale of text whose container cannot grow. */
  maxScale?: number;
  /** A file name or username: one line, truncated in the middle. */
  isIdentifier?: boolean;
  ref?: Ref<Text>;
}

/** Keeps the longest words of a control's label on one line at 320 wide. */
export const MAX_CONTROL_TEXT_SCALE = 1.7;

/** Large variants scale less, as in the platforms' own text size curves. */
const DEFAULT_MAX_SCALES: Partial<Record<TextVariant, number>> = {
  heading: 1.8,
  headerTitle: 1.4,
  title: 1.6,
  display: 1.4,
  hero: 1.3,
};

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  maxScale = DEFAULT_MAX_SCALES[variant],
  isIdentifier,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const font = useTypography(variant, maxScale);
  const {isLargeText} = useLayout();
  // Selectable text can hold a code, in which an added hyphen would be misread.
  const isHyphenated = isLargeText && !textProps.selectable;
  return (
    <Text
      android_hyphenationFrequency={isHyphenated ? 'normal' : 'none'}
      maxFontSizeMultiplier={font.maxFontSizeMultiplier}
      style={[font.style, {color: palette[color], textAlign: align}, style]}
      {...textProps}
      {...(isIdentifier && {numberOfLines: 1, ellipsizeMode: 'middle'})}
    />
  );
}
