import {SignInScreen} from '../../screens/auth/SignInScreen';
import type {LazyRoute} from '../featureRoutes';

/** The signed-out stack. It opens on the first route. */
export const authRoutes: LazyRoute[] = [
  {name: 'SignIn', getComponent: () => SignInScreen},
];
