import {fireEvent, render, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import '../i18n';
import {PaletteProvider} from '../theme';
import {AppText} from './AppText';
import {InputBox} from './InputBox';
import {SearchField} from './SearchField';

function renderAtScale(fontScale: number, element) {
  Dimensions.set({window: {width: 320, height: 640, scale: 2, fontScale}});
  render(element, {wrapper: PaletteProvider});
}

function renderShrinkingInput(value: string) {
  renderAtScale(2, <InputBox label="Code" value={value} shrinksToFit />);
  const input = screen.getByLabelText('Code');
  fireEvent(input, 'layout', {nativeEvent: {layout: {width: 259}}});
  return input;
}

it('hyphenates large text on Android', () => {
  renderAtScale(2, <AppText>Huisartsenpraktijk</AppText>);
  expect(screen.getByText('Huisartsenpraktijk')).toHaveProp(
    'android_hyphenationFrequency',
    'normal',
  );
});

it('does not hyphenate selectable text', () => {
  renderAtScale(2, <AppText selectable>ACDEFHJKMNPR</AppText>);
  expect(screen.getByText('ACDEFHJKMNPR')).toHaveProp(
    'android_hyphenationFrequency',
    'none',
  );
});

it('shortens the search placeholder in large text', () => {
  renderAtScale(
    2,
    <SearchField label="Search patients" value="" onChangeText={jest.fn()} />,
  );
  expect(screen.getByPlaceholderText('Search')).toBeVisible();
});

it('limits the scale of a shrinksToFit input so that its value fits', () => {
  expect(renderShrinkingInput('ACDE-FHJK-MNPR')).toHaveProp(
    'maxFontSizeMultiplier',
    1.5,
  );
});

it('does not shrink an input below its standard size', () => {
  expect(renderShrinkingInput('A'.repeat(40))).toHaveProp(
    'maxFontSizeMultiplier',
    1,
  );
});
