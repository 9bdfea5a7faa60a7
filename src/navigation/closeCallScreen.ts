import {type Route, StackActions} from '@react-navigation/native';
import {navigationRef} from './navigationRef';

function findCallRoute(): Route<string> | undefined {
  return navigationRef.isReady()
    ? navigationRef
        .getRootState()
        ?.routes.find(({name}) => name === 'VideoCall')
    : undefined;
}

/**
 * Pops the call screen, which asks for confirmation during a call. Calls `onClosed` once the stack
 * has no call screen, and returns the unsubscribe function if that is not yet the case.
 */
export function closeCallScreen(
  onClosed: () => void,
): (() => void) | undefined {
  const callRoute = findCallRoute();
  if (!callRoute) {
    onClosed();
    return undefined;
  }
  const unsubscribe = navigationRef.addListener('state', () => {
    if (!findCallRoute()) {
      onClosed();
    }
  });
  // The confirmation dialog is visible only while the call screen has focus.
  navigationRef.dispatch(StackActions.popTo(callRoute.name, callRoute.params));
  navigationRef.dispatch(StackActions.popToTop());
  return unsubscribe;
}
