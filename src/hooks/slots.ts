import {
  keepPreviousData,
  type QueryKey,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {ConsultType} from '../api/appointments';
import type {HttpClient} from '../api/httpClient';
import {
  changeSlots,
  createSlot,
  createSlotPattern,
  fetchFreeSlots,
  fetchRangeSummary,
  fetchSchedule,
  type FreeSlotWeek,
  type NewSlot,
  previewSlotPattern,
  type Schedule,
  type Slot,
  type SlotChange,
  type SlotPattern,
  type SlotPatternResult,
  type SlotRange,
  type SlotRangeResult,
  type SlotRangeSummary,
} from '../api/slots';
import {
  PRESENCE_REFETCH_INTERVAL_MS,
  SCHEDULING_RESOURCES,
} from './appointments';
import {useApi} from './useApi';
import {useResourceMutation} from './useResourceMutation';

function getFreeSlotsKey(
  type: ConsultType,
  weekStart: string | undefined,
): QueryKey {
  return ['slots', 'free', type, weekStart];
}

function getScheduleKey(
  staffId: string | undefined,
  weekStart: string,
): QueryKey {
  return ['slots', 'schedule', staffId, weekStart];
}

/** Without `weekStart`, the server returns the first week that has a free slot. */
export function useFreeSlots(
  type: ConsultType,
  weekStart: string | undefined,
): UseQueryResult<FreeSlotWeek> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getFreeSlotsKey(type, weekStart),
    queryFn: ({signal}) => fetchFreeSlots(api, {type, date: weekStart}, signal),
    // The first week is cached without its date.
    initialData() {
      const week = queryClient.getQueryData<FreeSlotWeek>(
        getFreeSlotsKey(type, undefined),
      );
      return week?.weekStart === weekStart ? week : undefined;
    },
    // Patients get no event when someone else books.
    staleTime: 0,
  });
}

/** While `isPlaceholderData` is true, only `clinicians` and `waitingPatients` apply to the requested week. */
export function useSchedule(
  staffId: string | undefined,
  weekStart: string,
): UseQueryResult<Schedule> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getScheduleKey(staffId, weekStart),
    queryFn: ({signal}) =>
      fetchSchedule(api, {staffId, date: weekStart}, signal),
    // The default schedule is cached without the id of its clinician.
    initialData() {
      const schedule = queryClient.getQueryData<Schedule>(
        getScheduleKey(undefined, weekStart),
      );
      return schedule?.staffId === staffId ? schedule : undefined;
    },
    initialDataUpdatedAt: 0,
    placeholderData: keepPreviousData,
    refetchInterval: ({state}) =>
      state.data?.waitingPatients.length ? PRESENCE_REFETCH_INTERVAL_MS : false,
  });
}

export function usePatternPreview(
  pattern: SlotPattern,
): UseQueryResult<SlotPatternResult> {
  const api = useApi();
  return useQuery({
    queryKey: ['slots', 'preview', pattern],
    queryFn: () => previewSlotPattern(api, pattern),
    gcTime: 0,
  });
}

export function useRangeSummary(
  range: SlotRange,
): UseQueryResult<SlotRangeSummary> {
  const api = useApi();
  return useQuery({
    queryKey: ['slots', 'range', range],
    queryFn: ({signal}) => fetchRangeSummary(api, range, signal),
    gcTime: 0,
  });
}

function useSlotMutation<Result, Input>(
  sendRequest: (api: HttpClient, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const api = useApi();
  return useResourceMutation(SCHEDULING_RESOURCES, (input: Input) =>
    sendRequest(api, input),
  );
}

export function useCreateSlot(): UseMutationResult<Slot, Error, NewSlot> {
  return useSlotMutation(createSlot);
}

export function useCreateSlotPattern(): UseMutationResult<
  SlotPatternResult,
  Error,
  SlotPattern
> {
  return useSlotMutation(createSlotPattern);
}

export function useChangeSlots(): UseMutationResult<
  SlotRangeResult,
  Error,
  SlotChange
> {
  return useSlotMutation(changeSlots);
}
