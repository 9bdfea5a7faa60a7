import {HomeScreen} from '../../screens/home/HomeScreen';
import {type FeatureRoutes, PATIENT_ROLES} from '../featureRoutes';

export const homeRoutes: FeatureRoutes = {
  tabs: [{name: 'Home', roles: PATIENT_ROLES, getComponent: () => HomeScreen}],
};
