import {navigationRef} from '../../src/navigation/navigationRef';

/** Alt+B acts as Android's back button, which react-native-web does not implement. */
export function registerBackShortcut(): void {
  window.addEventListener('keydown', ({altKey, code}) => {
    if (altKey && code === 'KeyB' && navigationRef.canGoBack()) {
      navigationRef.goBack();
    }
  });
}
