import type {FeatureRoutes} from '../featureRoutes';
import {NotificationProvider} from '../NotificationProvider';

export const notificationsRoutes: FeatureRoutes = {
  Provider: NotificationProvider,
};
