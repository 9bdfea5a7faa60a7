import {ChangePasswordScreen} from '../../screens/security/ChangePasswordScreen';
import {DevicesScreen} from '../../screens/security/DevicesScreen';
import {ALL_ROLES, type FeatureRoutes} from '../featureRoutes';

export const securityRoutes: FeatureRoutes = {
  screens: [
    {
      name: 'ChangePassword',
      roles: ALL_ROLES,
      getComponent: () => ChangePasswordScreen,
    },
    {name: 'Devices', roles: ALL_ROLES, getComponent: () => DevicesScreen},
  ],
};
