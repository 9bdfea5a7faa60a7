export * from './layout';
export * from './metrics';
export * from './palette';
export * from './PaletteProvider';
export * from './useThemedStyles';
export * from './useTypography';
