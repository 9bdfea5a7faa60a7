import type {PatientProfile} from '../api/account';
import {usePatientSelection} from '../context/ActivePatientProvider';

/** The patient for whom a patient screen acts: the user or a family member. */
export function useActivePatient(): PatientProfile {
  const {activePatient} = usePatientSelection();
  if (!activePatient) {
    throw new Error('useActivePatient requires an account with role=patient');
  }
  return activePatient;
}
