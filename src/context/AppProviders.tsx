import type {PropsWithChildren, ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {ToastHost} from '../components';
import type {AppServices} from '../services/appServices';
import {AppearanceProvider} from './AppearanceProvider';
import {ServicesProvider} from './ServicesProvider';

/** The providers that every screen needs, signed in or not. */
export function AppProviders({
  services,
  children,
}: PropsWithChildren<{services: AppServices}>): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <AppearanceProvider>
              <StatusBar barStyle="light-content" />
              {children}
              <ToastHost />
            </AppearanceProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
