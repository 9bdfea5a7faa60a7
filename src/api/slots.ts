import type {ConsultType} from './appointments';
import type {HttpClient} from './httpClient';
import type {Schemas} from './schemaTypes';

export type Clinician = Schemas['Clinician'];
export type FreeSlot = Schemas['FreeSlot'];
export type FreeSlotWeek = Schemas['FreeSlotWeek'];
export type NewSlot = Schemas['NewSlotRequest'];
export type Schedule = Schemas['ScheduleOverview'];
export type Slot = Schemas['Slot'];
export type SlotPattern = Schemas['SlotPatternRequest'];
export type SlotPatternResult = Schemas['SlotPatternResult'];
export type SlotRange = Schemas['SlotRangeRequest'];
export type SlotRangeResult = Schemas['SlotRangeResult'];
export type SlotRangeSummary = Schemas['SlotRangeSummary'];
export type SlotAction = 'block' | 'unblock' | 'remove';
export type SlotChange = Schemas['SlotBlockRequest'] & {action: SlotAction};

export function fetchFreeSlots(
  api: HttpClient,
  query: {type: ConsultType; date?: string},
  signal: AbortSignal,
): Promise<FreeSlotWeek> {
  return api.get('/slots/free', {query, signal});
}

export function fetchSchedule(
  api: HttpClient,
  query: {staffId?: string; date: string},
  signal: AbortSignal,
): Promise<Schedule> {
  return api.get('/schedule', {query, signal});
}

export function createSlot(api: HttpClient, body: NewSlot): Promise<Slot> {
  return api.post('/slots', {body});
}

export function previewSlotPattern(
  api: HttpClient,
  body: SlotPattern,
): Promise<SlotPatternResult> {
  return api.post('/slots/pattern/preview', {body});
}

export function createSlotPattern(
  api: HttpClient,
  body: SlotPattern,
): Promise<SlotPatternResult> {
  return api.post('/slots/pattern', {body});
}

export function fetchRangeSummary(
  api: HttpClient,
  query: SlotRange,
  signal: AbortSignal,
): Promise<SlotRangeSummary> {
  return api.get('/slots/range', {query, signal});
}

export function changeSlots(
  api: HttpClient,
  {action, ...body}: SlotChange,
): Promise<SlotRangeResult> {
  return api.post(`/slots/${action}`, {body});
}
