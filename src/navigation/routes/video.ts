import {VideoCallScreen} from '../../screens/video/VideoCallScreen';
import {
  CLINICAL_ROLES,
  type FeatureRoutes,
  PATIENT_ROLES,
} from '../featureRoutes';

export const videoRoutes: FeatureRoutes = {
  screens: [
    {
      name: 'VideoCall',
      roles: [...PATIENT_ROLES, ...CLINICAL_ROLES],
      getComponent: () => VideoCallScreen,
      options: {gestureEnabled: false},
    },
  ],
};
