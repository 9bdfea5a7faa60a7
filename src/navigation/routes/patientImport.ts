import type {FeatureRoutes} from '../featureRoutes';

export const patientImportRoutes: FeatureRoutes = {};
