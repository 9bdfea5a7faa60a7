import type {FeatureRoutes} from '../featureRoutes';

export const scheduleRoutes: FeatureRoutes = {};
