import type {FeatureRoutes} from '../featureRoutes';

export const triageRoutes: FeatureRoutes = {};
