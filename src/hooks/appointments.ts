import {
  type QueryClient,
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {hasErrorCode} from '../api/ApiError';
import {
  type Appointment,
  type AppointmentOutcome,
  type AppointmentOverview,
  type AppointmentPage,
  type AppointmentPeriod,
  bookAppointment,
  cancelAppointment,
  concludeAppointment,
  fetchAppointment,
  fetchAppointments,
  rescheduleAppointment,
} from '../api/appointments';
import {usePatientSelection} from '../context/ActivePatientProvider';
import {refreshResources, type Resource} from '../services/refreshQueries';
import type {BookingDraft} from '../types/booking';
import {useActionMutation} from './useActionMutation';
import {useApi} from './useApi';
import {type PagedData, type PagedQuery, usePagedQuery} from './usePagedQuery';

export const SCHEDULING_RESOURCES: Resource[] = ['appointments', 'slots'];

/** The server sends no event when a waiting patient's presence expires. */
export const PRESENCE_REFETCH_INTERVAL_MS = 15_000;

/** `patientId` is undefined for staff, who open an appointment without knowing its patient. */
function getDetailKey(
  patientId: string | undefined,
  appointmentId: string,
): QueryKey {
  return ['appointments', patientId, 'detail', appointmentId];
}

function useStoreAppointment(): (appointment: Appointment) => void {
  const queryClient = useQueryClient();
  const {activePatient} = usePatientSelection();
  return appointment => {
    queryClient.setQueryData(
      getDetailKey(activePatient?.id, appointment.id),
      appointment,
    );
    void refreshResources(queryClient, SCHEDULING_RESOURCES);
  };
}

function findListedAppointment(
  queryClient: QueryClient,
  appointmentId: string,
): Appointment | undefined {
  return queryClient
    .getQueriesData<PagedData<AppointmentPage>>({
      predicate: ({queryKey}) =>
        queryKey[0] === 'appointments' && queryKey[2] === 'list',
    })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(page => page.results)
    .find(appointment => appointment.id === appointmentId);
}

/** Whether the slot was taken, blocked or removed after it was listed. */
export function isSlotRefusal(error: unknown): boolean {
  return hasErrorCode(error, 'slot_taken', 'slot_unavailable', 'not_found');
}

export function useAppointments(
  patientId: string,
  period: AppointmentPeriod,
): PagedQuery<AppointmentPage> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['appointments', patientId, 'list', period],
    fetchPage: (cursor, signal) =>
      fetchAppointments(api, patientId, {period, cursor}, signal),
  });
}

export function useAppointment(
  appointmentId: string,
): UseQueryResult<AppointmentOverview> {
  const api = useApi();
  const queryClient = useQueryClient();
  const {activePatient} = usePatientSelection();
  return useQuery<AppointmentOverview>({
    queryKey: getDetailKey(activePatient?.id, appointmentId),
    queryFn: ({signal}) => fetchAppointment(api, appointmentId, signal),
    // A listed row shows at once and, being stale from the start, is refetched.
    initialData: () => findListedAppointment(queryClient, appointmentId),
    initialDataUpdatedAt: 0,
    refetchInterval: ({state}) =>
      state.data?.waitingPatient ? PRESENCE_REFETCH_INTERVAL_MS : false,
  });
}

/** Books or moves to the given slot id. A slot refusal rejects once the slots are refetched. */
export function useSubmitBooking(
  draft: BookingDraft,
): UseMutationResult<Appointment, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  const {patientId, reason, triageSessionId, current} = draft;
  return useMutation({
    mutationFn: slotId =>
      current
        ? rescheduleAppointment(api, current.id, slotId)
        : bookAppointment(api, patientId, {slotId, reason, triageSessionId}),
    onSuccess: useStoreAppointment(),
    onError: error =>
      isSlotRefusal(error)
        ? refreshResources(queryClient, SCHEDULING_RESOURCES)
        : undefined,
  });
}

export function useCancelAppointment(
  appointmentId: string,
): UseMutationResult<Appointment, Error, void> {
  const api = useApi();
  return useMutation({
    mutationFn: () => cancelAppointment(api, appointmentId),
    onSuccess: useStoreAppointment(),
  });
}

export function useConcludeAppointment(
  appointmentId: string,
): UseMutationResult<Appointment, Error, AppointmentOutcome> {
  const api = useApi();
  return useActionMutation({
    mutationFn: outcome => concludeAppointment(api, appointmentId, outcome),
    onSuccess: useStoreAppointment(),
  });
}
