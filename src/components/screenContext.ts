import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {createContext, useContext} from 'react';
import type {ReactNode} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

export type ScreenBackground = 'page' | 'brand';

export const BackgroundContext = createContext<ScreenBackground>('page');

/** App-wide strips, such as the offline banner, shown under every header. */
export const HeaderBannerContext = createContext<ReactNode>(null);

/** True in the body of a Screen, which already clears the keyboard and the bottom inset. */
export const ScreenBodyContext = createContext(false);

/** Returns the bottom safe-area inset, or 0 when a tab bar already covers it. */
export function useBottomInset(): number {
  const {bottom} = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}
