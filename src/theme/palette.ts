export const lightPalette = {
  header: '#007B8E',
  brandPage: '#007B8E',
  /** Text and icons on header, brandPage, emergency and the call colours. */
  onBrand: '#FFFFFF',
  primary: '#007B8E',
  onPrimary: '#FFFFFF',
  accentText: '#006B7C',
  page: '#F5F7FA',
  card: '#FFFFFF',
  tint: '#E8F6F8',
  text: '#2C3E50',
  secondaryText: '#4A5568',
  controlBorder: '#6C757D',
  divider: '#E2E8F0',
  dangerText: '#B91C1C',
  dangerFill: '#FEE2E2',
  successText: '#166534',
  successFill: '#DCFCE7',
  warningText: '#92400E',
  warningFill: '#FEF3C7',
  neutralText: '#4A5568',
  neutralFill: '#E2E8F0',
  counterText: '#0B3A42',
  counterFill: '#B4EEF5',
  /** Fails WCAG AA contrast, so it is never placed behind text. */
  decoration: '#119FB3',
  emergency: '#B91C1C',
  callPage: '#0E1A1C',
  callGlow: '#35565C',
  callPanel: '#233436',
  callControl: '#4A5859',
  callSecondaryText: '#B7C7C9',
  callHangUp: '#DC2626',
  mediaBackdrop: '#000000',
  scrim: 'rgba(14, 26, 28, 0.6)',
  shadow: 'rgba(14, 26, 28, 0.12)',
  strongShadow: 'rgba(14, 26, 28, 0.28)',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  ...lightPalette,
  header: '#0B4F5A',
  brandPage: '#0E1A1C',
  primary: '#4DD0E1',
  onPrimary: '#0E1A1C',
  accentText: '#4DD0E1',
  page: '#0E1A1C',
  card: '#233436',
  tint: '#17474F',
  text: '#F3F4F6',
  secondaryText: '#B7C7C9',
  controlBorder: '#669191',
  divider: '#33484B',
  dangerText: '#FCA5A5',
  dangerFill: '#450A0A',
  successText: '#86EFAC',
  successFill: '#052E16',
  warningText: '#FCD34D',
  warningFill: '#451A03',
  neutralText: '#D5E0E1',
  neutralFill: '#33484B',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.3)',
  strongShadow: 'rgba(0, 0, 0, 0.5)',
};

export type Tone = 'info' | 'success' | 'warning' | 'danger' | 'neutral';

export const toneColors: Record<Tone, {text: ColorName; fill: ColorName}> = {
  info: {text: 'accentText', fill: 'tint'},
  success: {text: 'successText', fill: 'successFill'},
  warning: {text: 'warningText', fill: 'warningFill'},
  danger: {text: 'dangerText', fill: 'dangerFill'},
  neutral: {text: 'neutralText', fill: 'neutralFill'},
};
