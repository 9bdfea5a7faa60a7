import {useQueryClient} from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import type {PatientProfile} from '../api/account';
import type {TabName} from '../types/routes';
import {useRequiredContext} from './useRequiredContext';

interface PatientSelection {
  /** Null for staff. */
  activePatient: PatientProfile | null;
  patients: PatientProfile[];
  /** The `tab` of the last switch. */
  initialTab: TabName | undefined;
  /** Remounts every screen for the given patient, on `tab` or else on Home. */
  switchPatient: (patientId: string, tab?: TabName) => void;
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
  const [request, setRequest] = useState<{patientId: string; tab?: TabName}>();
  const switchPatient = useCallback(
    (patientId: string, tab?: TabName) => setRequest({patientId, tab}),
    [],
  );
  // A selection that outlived its grant would switch the profile when the grant is given again.
  if (request && !patients.some(({id}) => id === request.patientId)) {
    setRequest(undefined);
  }
  const selection = useMemo(
    () => ({
      activePatient:
        patients.find(patient => patient.id === request?.patientId) ??
        patients.find(patient => patient.isSelf) ??
        patients.at(0) ??
        null,
      patients,
      initialTab: request?.tab,
      switchPatient,
    }),
    [patients, request, switchPatient],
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
