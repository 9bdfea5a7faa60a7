import type {FeatureRoutes} from '../featureRoutes';

export const prescriptionsRoutes: FeatureRoutes = {};
