import type {FeatureRoutes} from '../featureRoutes';

export const homeRoutes: FeatureRoutes = {};
