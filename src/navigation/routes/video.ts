import type {FeatureRoutes} from '../featureRoutes';

export const videoRoutes: FeatureRoutes = {};
