import type {FeatureRoutes} from '../featureRoutes';

export const attachmentsRoutes: FeatureRoutes = {};
