import {useRepeatBadgeCount} from '../../hooks/repeatQueue';
import {PrescriptionsScreen} from '../../screens/prescriptions/patient/PrescriptionsScreen';
import {RepeatQueueScreen} from '../../screens/prescriptions/staff/RepeatQueueScreen';
import {RepeatReviewScreen} from '../../screens/prescriptions/staff/RepeatReviewScreen';
import {
  CLINICAL_ROLES,
  type FeatureRoutes,
  PATIENT_ROLES,
} from '../featureRoutes';

export const prescriptionsRoutes: FeatureRoutes = {
  tabs: [
    {
      name: 'Repeats',
      roles: CLINICAL_ROLES,
      getComponent: () => RepeatQueueScreen,
      useBadgeCount: useRepeatBadgeCount,
    },
  ],
  screens: [
    {
      name: 'Prescriptions',
      roles: PATIENT_ROLES,
      getComponent: () => PrescriptionsScreen,
    },
    {
      name: 'RepeatReview',
      roles: CLINICAL_ROLES,
      getComponent: () => RepeatReviewScreen,
    },
  ],
};
