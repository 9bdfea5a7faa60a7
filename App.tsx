import {type ReactElement, useState} from 'react';
import {AppProviders} from './src/context/AppProviders';
import {RootNavigator} from './src/navigation/RootNavigator';
import {ErrorBoundary} from './src/screens/startup/ErrorBoundary';
import {type AppConfig, createAppServices} from './src/services/appServices';

export function App(config: AppConfig): ReactElement {
  const [services] = useState(() => createAppServices(config));
  return (
    <AppProviders services={services}>
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}
