import {FamilyAccessScreen} from '../../screens/family/FamilyAccessScreen';
import {GrantAccessScreen} from '../../screens/family/GrantAccessScreen';
import {ALL_ROLES, type FeatureRoutes, STAFF_ROLES} from '../featureRoutes';

export const familyRoutes: FeatureRoutes = {
  screens: [
    {
      name: 'FamilyAccess',
      roles: ALL_ROLES,
      getComponent: () => FamilyAccessScreen,
    },
    {
      name: 'GrantAccess',
      roles: STAFF_ROLES,
      getComponent: () => GrantAccessScreen,
    },
  ],
};
