import type {FeatureRoutes} from '../featureRoutes';

export const appointmentsRoutes: FeatureRoutes = {};
