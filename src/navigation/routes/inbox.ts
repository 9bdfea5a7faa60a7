import type {FeatureRoutes} from '../featureRoutes';

export const inboxRoutes: FeatureRoutes = {};
