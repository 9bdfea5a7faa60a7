import {PatientImportScreen} from '../../screens/patientImport/PatientImportScreen';
import type {FeatureRoutes} from '../featureRoutes';

export const patientImportRoutes: FeatureRoutes = {
  screens: [
    {
      name: 'PatientImport',
      roles: ['admin'],
      getComponent: () => PatientImportScreen,
    },
  ],
};
