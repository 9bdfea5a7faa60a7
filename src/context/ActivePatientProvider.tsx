import {useQueryClient} from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import type {PatientProfile} from '../api/account';
import {useRequiredContext} from './useRequiredContext';

interface PatientSelection {
  /** Null for staff. */
  activePatient: PatientProfile | null;
  patients: PatientProfile[];
  /** Remounts every screen on Home, for the given patient. */
  switchPatient: (patientId: string) => void;
}

const PatientSelectionContext = createContext<PatientSelection | null>(null);

function useRemovedPatientCleanup(patients: PatientProfile[]): void {
  const queryClient = useQueryClient();
  const previousPatients = useRef(patients);
  useEffect(() => {
    previousPatients.current
      .filter(({id}) => !patients.some(patient => patient.id === id))
      .forEach(({id}) =>
        queryClient.removeQueries({
          predicate: ({queryKey}) => queryKey.includes(id),
        }),
      );
    previousPatients.current = patients;
  }, [patients, queryClient]);
}

/** Starts on the user's own profile, and returns to it when access to the chosen one ends. */
export function ActivePatientProvider({
  patients,
  children,
}: PropsWithChildren<{patients: PatientProfile[]}>): ReactElement {
  const [selectedId, switchPatient] = useState<string | null>(null);
  // A selection that outlived its grant would switch the profile when the grant is given again.
  if (selectedId !== null && !patients.some(({id}) => id === selectedId)) {
    switchPatient(null);
  }
  const selection = useMemo(
    () => ({
      activePatient:
        patients.find(patient => patient.id === selectedId) ??
        patients.find(patient => patient.isSelf) ??
        patients.at(0) ??
        null,
      patients,
      switchPatient,
    }),
    [patients, selectedId],
  );
  useRemovedPatientCleanup(patients);
  return (
    <PatientSelectionContext value={selection}>
      {children}
    </PatientSelectionContext>
  );
}

export function usePatientSelection(): PatientSelection {
  return useRequiredContext(PatientSelectionContext, 'ActivePatientProvider');
}
