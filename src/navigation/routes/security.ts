import type {FeatureRoutes} from '../featureRoutes';

export const securityRoutes: FeatureRoutes = {};
