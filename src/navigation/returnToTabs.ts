import {StackActions} from '@react-navigation/native';
import {navigationRef} from './navigationRef';

function hasScreenAboveTabs(): boolean {
  const state = navigationRef.isReady() && navigationRef.getRootState();
  return !!state && state.routes.length > 1;
}

/**
 * Pops every screen above the tabs, so a call or an unsaved form asks for confirmation. Calls
 * `onReturned` once none is left, and returns the unsubscribe function if that is not yet the case.
 */
export function returnToTabs(onReturned: () => void): (() => void) | undefined {
  if (!hasScreenAboveTabs()) {
    onReturned();
    return undefined;
  }
  const unsubscribe = navigationRef.addListener('state', () => {
    if (!hasScreenAboveTabs()) {
      onReturned();
    }
  });
  navigationRef.dispatch(StackActions.popToTop());
  return unsubscribe;
}
