import {RecordScreen} from '../../screens/record/patient/RecordScreen';
import {DraftListScreen} from '../../screens/record/staff/DraftListScreen';
import {EntryFormScreen} from '../../screens/record/staff/EntryFormScreen';
import {EntryScreen} from '../../screens/record/staff/EntryScreen';
import {MedicationFormScreen} from '../../screens/record/staff/MedicationFormScreen';
import {StaffRecordScreen} from '../../screens/record/staff/StaffRecordScreen';
import {
  CLINICAL_ROLES,
  type FeatureRoutes,
  PATIENT_ROLES,
} from '../featureRoutes';

export const recordRoutes: FeatureRoutes = {
  screens: [
    {name: 'Record', roles: PATIENT_ROLES, getComponent: () => RecordScreen},
    {
      name: 'StaffRecord',
      roles: CLINICAL_ROLES,
      getComponent: () => StaffRecordScreen,
    },
    {
      name: 'RecordDrafts',
      roles: CLINICAL_ROLES,
      getComponent: () => DraftListScreen,
    },
    {
      name: 'RecordEntry',
      roles: CLINICAL_ROLES,
      getComponent: () => EntryScreen,
    },
    {
      name: 'RecordEntryForm',
      roles: CLINICAL_ROLES,
      getComponent: () => EntryFormScreen,
    },
    {
      name: 'MedicationForm',
      roles: ['gp'],
      getComponent: () => MedicationFormScreen,
    },
  ],
};
