import {useUnreviewedCount} from '../../hooks/triageReview';
import {MoreScreen} from '../../screens/more/MoreScreen';
import {ChangePinScreen} from '../../screens/pin/ChangePinScreen';
import {AppSettingsScreen} from '../../screens/settings/AppSettingsScreen';
import {PracticeInfoScreen} from '../../screens/settings/PracticeInfoScreen';
import {
  ALL_ROLES,
  type FeatureRoutes,
  PATIENT_ROLES,
  STAFF_ROLES,
} from '../featureRoutes';

export const settingsRoutes: FeatureRoutes = {
  tabs: [
    {
      name: 'Settings',
      roles: PATIENT_ROLES,
      getComponent: () => AppSettingsScreen,
    },
    {
      name: 'More',
      roles: STAFF_ROLES,
      getComponent: () => MoreScreen,
      useBadgeCount: useUnreviewedCount,
    },
  ],
  screens: [
    {
      name: 'Settings',
      roles: STAFF_ROLES,
      getComponent: () => AppSettingsScreen,
    },
    {name: 'ChangePin', roles: ALL_ROLES, getComponent: () => ChangePinScreen},
    {
      name: 'PracticeInfo',
      roles: ALL_ROLES,
      getComponent: () => PracticeInfoScreen,
    },
  ],
};
