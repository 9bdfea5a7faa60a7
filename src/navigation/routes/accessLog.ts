import {AccessLogFilterScreen} from '../../screens/accessLog/AccessLogFilterScreen';
import {AccessLogPatientScreen} from '../../screens/accessLog/AccessLogPatientScreen';
import {AccessLogScreen} from '../../screens/accessLog/AccessLogScreen';
import {RecordViewersScreen} from '../../screens/accessLog/RecordViewersScreen';
import {type FeatureRoutes, PATIENT_ROLES} from '../featureRoutes';

export const accessLogRoutes: FeatureRoutes = {
  screens: [
    {
      name: 'RecordViewers',
      roles: PATIENT_ROLES,
      getComponent: () => RecordViewersScreen,
    },
    {name: 'AccessLog', roles: ['admin'], getComponent: () => AccessLogScreen},
    {
      name: 'AccessLogFilter',
      roles: ['admin'],
      getComponent: () => AccessLogFilterScreen,
    },
    {
      name: 'AccessLogPatient',
      roles: ['admin'],
      getComponent: () => AccessLogPatientScreen,
    },
  ],
};
