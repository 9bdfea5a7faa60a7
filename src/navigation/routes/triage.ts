import {QuestionSetPrefetcher} from '../../screens/triage/patient/QuestionSetPrefetcher';
import {TriageScreen} from '../../screens/triage/patient/TriageScreen';
import {FlowScreen} from '../../screens/triage/questionSet/FlowScreen';
import {QuestionSetScreen} from '../../screens/triage/questionSet/QuestionSetScreen';
import {ReviewListScreen} from '../../screens/triage/review/ReviewListScreen';
import {SessionScreen} from '../../screens/triage/review/SessionScreen';
import {
  CLINICAL_ROLES,
  type FeatureRoutes,
  PATIENT_ROLES,
} from '../featureRoutes';

export const triageRoutes: FeatureRoutes = {
  screens: [
    {name: 'Triage', roles: PATIENT_ROLES, getComponent: () => TriageScreen},
    {
      name: 'TriageReview',
      roles: CLINICAL_ROLES,
      getComponent: () => ReviewListScreen,
    },
    {
      name: 'TriageSession',
      roles: CLINICAL_ROLES,
      getComponent: () => SessionScreen,
    },
    {
      name: 'TriageQuestionSet',
      roles: ['gp'],
      getComponent: () => QuestionSetScreen,
    },
    {name: 'TriageFlow', roles: ['gp'], getComponent: () => FlowScreen},
  ],
  Provider: QuestionSetPrefetcher,
};
