import {
  type QueryClient,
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
  type AppointmentPage,
  type AppointmentPeriod,
  bookAppointment,
  cancelAppointment,
  concludeAppointment,
  fetchAppointment,
  fetchAppointments,
  rescheduleAppointment,
} from '../api/appointments';
import type {BookingDraft} from '../types/booking';
import {useActionMutation} from './useActionMutation';
import {useApi} from './useApi';
import {type PagedData, type PagedQuery, usePagedQuery} from './usePagedQuery';

const AFFECTED_RESOURCES = ['appointments', 'slots', 'home', 'summary'];

function getDetailKey(appointmentId: string): string[] {
  return ['appointments', 'detail', appointmentId];
}

/** Does not wait for the socket event, which can be late or lost. */
export function invalidateScheduling(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({queryKey}) =>
      AFFECTED_RESOURCES.some(name => name === queryKey[0]),
  });
}

function storeAppointment(
  queryClient: QueryClient,
  appointment: Appointment,
): void {
  void invalidateScheduling(queryClient);
  queryClient.setQueryData(getDetailKey(appointment.id), appointment);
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
): UseQueryResult<Appointment> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getDetailKey(appointmentId),
    queryFn: ({signal}) => fetchAppointment(api, appointmentId, signal),
    // A listed row shows at once and, being stale from the start, is refetched.
    initialData: () => findListedAppointment(queryClient, appointmentId),
    initialDataUpdatedAt: 0,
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
    onSuccess: appointment => storeAppointment(queryClient, appointment),
    onError: error =>
      isSlotRefusal(error) ? invalidateScheduling(queryClient) : undefined,
  });
}

export function useCancelAppointment(
  appointmentId: string,
): UseMutationResult<Appointment, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => cancelAppointment(api, appointmentId),
    onSuccess: appointment => storeAppointment(queryClient, appointment),
  });
}

export function useConcludeAppointment(
  appointmentId: string,
): UseMutationResult<Appointment, Error, AppointmentOutcome> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useActionMutation({
    mutationFn: outcome => concludeAppointment(api, appointmentId, outcome),
    onSuccess: appointment => storeAppointment(queryClient, appointment),
  });
}
