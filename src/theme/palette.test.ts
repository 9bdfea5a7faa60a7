import {darkPalette, lightPalette, toneColors} from './palette';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(foregrounds, backgrounds) {
  return foregrounds.flatMap(foreground =>
    backgrounds.map(background => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...combineColors(
    [
      'text',
      'secondaryText',
      'accentText',
      'dangerText',
      'successText',
      'warningText',
    ],
    ['page', 'card', 'tint'],
  ),
  ...combineColors(
    ['onBrand'],
    [
      'header',
      'brandPage',
      'emergency',
      'callGlow',
      'callPanel',
      'callControl',
      'callHangUp',
    ],
  ),
  ...Object.values(toneColors).map(({text, fill}) => [text, fill]),
  ['onPrimary', 'primary'],
  ['counterText', 'counterFill'],
  ['callSecondaryText', 'callPanel'],
];
const CONTROL_PAIRS = combineColors(
  ['controlBorder', 'primary'],
  ['page', 'card'],
);

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('%s palette', (_name, palette) => {
  it.each(TEXT_PAIRS)('gives %s on %s a contrast of 4.5', (text, fill) => {
    expect(
      getContrastRatio(palette[text], palette[fill]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  it.each(CONTROL_PAIRS)('gives %s on %s a contrast of 3', (border, fill) => {
    expect(
      getContrastRatio(palette[border], palette[fill]),
    ).toBeGreaterThanOrEqual(3);
  });
});
