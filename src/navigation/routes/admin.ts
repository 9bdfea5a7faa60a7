import type {FeatureRoutes} from '../featureRoutes';

export const adminRoutes: FeatureRoutes = {};
