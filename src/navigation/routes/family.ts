import type {FeatureRoutes} from '../featureRoutes';

export const familyRoutes: FeatureRoutes = {};
