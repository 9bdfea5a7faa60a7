import {Dimensions} from 'react-native';

/** react-native-web always reports a `fontScale` of 1, and resets it on each resize. */
export function setFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = fontScale;
  });
}
