import type {FeatureRoutes} from '../featureRoutes';

export const recordRoutes: FeatureRoutes = {};
