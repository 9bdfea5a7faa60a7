import type {FeatureRoutes} from '../featureRoutes';

export const accessLogRoutes: FeatureRoutes = {};
