import {AddPatientScreen} from '../../screens/patients/form/AddPatientScreen';
import {EditPatientScreen} from '../../screens/patients/form/EditPatientScreen';
import {ActivationLettersScreen} from '../../screens/patients/letters/ActivationLettersScreen';
import {PatientDetailScreen} from '../../screens/patients/page/PatientDetailScreen';
import {PatientListScreen} from '../../screens/patients/PatientListScreen';
import {type FeatureRoutes, STAFF_ROLES as roles} from '../featureRoutes';

export const patientsRoutes: FeatureRoutes = {
  tabs: [{name: 'Patients', roles, getComponent: () => PatientListScreen}],
  screens: [
    {name: 'PatientDetail', roles, getComponent: () => PatientDetailScreen},
    {name: 'AddPatient', roles, getComponent: () => AddPatientScreen},
    {name: 'EditPatient', roles, getComponent: () => EditPatientScreen},
    {
      name: 'ActivationLetters',
      roles,
      getComponent: () => ActivationLettersScreen,
    },
  ],
};
