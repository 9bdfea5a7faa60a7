import {ActivationScreen} from '../../screens/auth/ActivationScreen';
import {ChoosePasswordScreen} from '../../screens/auth/ChoosePasswordScreen';
import {SecondFactorScreen} from '../../screens/auth/SecondFactorScreen';
import {SignInScreen} from '../../screens/auth/SignInScreen';
import type {LazyRoute} from '../featureRoutes';

/** The signed-out stack. It opens on the first route. */
export const authRoutes: LazyRoute[] = [
  {name: 'SignIn', getComponent: () => SignInScreen},
  {name: 'Activation', getComponent: () => ActivationScreen},
  {name: 'ChoosePassword', getComponent: () => ChoosePasswordScreen},
  {name: 'SecondFactor', getComponent: () => SecondFactorScreen},
];
