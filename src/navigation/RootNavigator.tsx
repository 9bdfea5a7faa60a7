import type {ReactElement} from 'react';
import {AccountProvider} from '../context/AccountProvider';
import {QueryProvider} from '../context/QueryProvider';
import {useAuth} from '../hooks/useAuth';
import {FailureScreen} from '../screens/startup/FailureScreen';
import {LaunchScreen} from '../screens/startup/LaunchScreen';
import {FeatureProviders} from './FeatureProviders';
import {LockGate} from './LockGate';
import {SignedInNavigator} from './SignedInNavigator';
import {SignedOutNavigator} from './SignedOutNavigator';

export function RootNavigator(): ReactElement {
  const {state, restore} = useAuth();
  switch (state.status) {
    case 'restoring':
      return <LaunchScreen />;
    case 'restoreFailed':
      return <FailureScreen onRetry={restore} />;
    case 'signedOut':
      return (
        <QueryProvider>
          <SignedOutNavigator />
        </QueryProvider>
      );
    case 'signedIn':
      return (
        <AccountProvider key={state.account.user.id} account={state.account}>
          <FeatureProviders>
            <LockGate>
              <SignedInNavigator />
            </LockGate>
          </FeatureProviders>
        </AccountProvider>
      );
  }
}
