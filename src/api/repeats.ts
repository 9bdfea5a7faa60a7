import type {HttpClient} from './httpClient';
import type {Schemas} from './schemaTypes';

export type RepeatRequest = Schemas['RepeatRequest'];
export type RepeatItem = Schemas['RepeatItem'];
export type RepeatStatus = RepeatRequest['status'];
export type RepeatMedication = Schemas['RepeatMedication'];
export type RepeatSubmission = Schemas['RepeatSubmissionRequest'];
export type PatientRepeatsPage = Schemas['PatientRepeatsPage'];
export type QueuedRepeat = Schemas['QueuedRepeat'];
export type RepeatQueuePage = Schemas['RepeatQueuePage'];
export type RepeatReview = Schemas['RepeatReview'];
export type RepeatReviewItem = Schemas['RepeatReviewItem'];
type RepeatDecision = Schemas['RepeatDecisionRequest'];
export type StaffNoteUpdate = Schemas['RepeatStaffNoteRequest'];
export type QueueStage = 'decide' | 'prepare' | 'done';

export const MAX_REPEAT_NOTE_LENGTH = 500;

export function fetchPatientRepeats(
  api: HttpClient,
  patientId: string,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<PatientRepeatsPage> {
  return api.get('/patients/{patientId}/repeat-requests', {
    path: {patientId},
    query: {cursor},
    signal,
  });
}

export function submitRepeatRequest(
  api: HttpClient,
  patientId: string,
  body: RepeatSubmission,
): Promise<RepeatRequest> {
  return api.post('/patients/{patientId}/repeat-requests', {
    path: {patientId},
    body,
  });
}

export function withdrawRepeatRequest(
  api: HttpClient,
  requestId: string,
): Promise<RepeatRequest> {
  return api.post('/repeat-requests/{requestId}/withdraw', {path: {requestId}});
}

export function fetchRepeatQueue(
  api: HttpClient,
  query: {stage: QueueStage; cursor?: string},
  signal: AbortSignal,
): Promise<RepeatQueuePage> {
  return api.get('/repeat-requests', {query, signal});
}

export function fetchRepeatReview(
  api: HttpClient,
  requestId: string,
  signal: AbortSignal,
): Promise<RepeatReview> {
  return api.get('/repeat-requests/{requestId}', {path: {requestId}, signal});
}

export function decideRepeatItems(
  api: HttpClient,
  requestId: string,
  decisions: RepeatDecision[],
): Promise<RepeatReview> {
  return api.post('/repeat-requests/{requestId}/decisions', {
    path: {requestId},
    body: {decisions},
  });
}

export function markRepeatItemsReady(
  api: HttpClient,
  requestId: string,
  itemIds: string[],
): Promise<RepeatReview> {
  return api.post('/repeat-requests/{requestId}/ready', {
    path: {requestId},
    body: {itemIds},
  });
}

export function updateStaffNote(
  api: HttpClient,
  requestId: string,
  body: StaffNoteUpdate,
): Promise<RepeatReview> {
  return api.put('/repeat-requests/{requestId}/staff-note', {
    path: {requestId},
    body,
  });
}
