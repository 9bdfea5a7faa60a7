import type {TextStyle, ViewStyle} from 'react-native';
import type {Palette} from './palette';

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;

export const radii = {sm: 8, md: 12, lg: 16, xl: 24, pill: 999} as const;

export const sizes = {
  touchTarget: 48,
  control: 52,
  header: 60,
  readableWidth: 640,
} as const;

export const typography = {
  caption: {fontSize: 12, lineHeight: 16, fontWeight: '400'},
  captionStrong: {fontSize: 12, lineHeight: 16, fontWeight: '600'},
  small: {fontSize: 14, lineHeight: 20, fontWeight: '400'},
  label: {fontSize: 14, lineHeight: 20, fontWeight: '600'},
  body: {fontSize: 16, lineHeight: 22, fontWeight: '400'},
  bodyStrong: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
  heading: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
  headerTitle: {fontSize: 20, lineHeight: 26, fontWeight: '700'},
  title: {fontSize: 22, lineHeight: 28, fontWeight: '700'},
  display: {fontSize: 26, lineHeight: 32, fontWeight: '700'},
  hero: {fontSize: 34, lineHeight: 40, fontWeight: '700'},
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Centres a column and limits its line length on tablets. */
export const readableColumn: ViewStyle = {
  width: '100%',
  maxWidth: sizes.readableWidth,
  alignSelf: 'center',
};

export function buildCardSurface(palette: Palette): ViewStyle {
  return {
    backgroundColor: palette.card,
    borderRadius: radii.lg,
    boxShadow: `0 1px 4px ${palette.shadow}`,
  };
}
