import type {FeatureRoutes} from '../featureRoutes';

export const patientsRoutes: FeatureRoutes = {};
