import type {FeatureRoutes} from '../featureRoutes';

export const chatRoutes: FeatureRoutes = {};
