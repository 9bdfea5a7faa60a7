import type {HttpClient} from './httpClient';
import type {Schemas} from './schemaTypes';

export type TriageText = Schemas['TriageText'];
export type TriageQuestionSet = Schemas['TriageQuestionSet'];
export type TriageGroup = Schemas['TriageGroup'];
export type TriageFlow = Schemas['TriageFlow'];
export type TriageQuestion = Schemas['TriageQuestion'];
export type TriageOption = Schemas['TriageOption'];
export type TriageSubmission = Schemas['TriageSubmissionRequest'];
export type SavedTriageSession = Schemas['SavedTriageSession'];
export type TriageSession = Schemas['TriageSession'];
export type TriageSessionSummary = Schemas['TriageSessionSummary'];
export type TriageOutcome = TriageSession['outcome'];
export type TriageReviewPage = Schemas['TriageReviewPage'];
export type TriageReviewStatus = 'unreviewed' | 'reviewed';
export type TriagePublicationStatus = Schemas['TriagePublicationStatus'];

export function fetchQuestionSet(api: HttpClient): Promise<TriageQuestionSet> {
  return api.get('/triage/question-set');
}

export function submitSession(
  api: HttpClient,
  patientId: string,
  body: TriageSubmission,
): Promise<SavedTriageSession> {
  return api.post('/patients/{patientId}/triage-sessions', {
    path: {patientId},
    body,
  });
}

export function fetchReviewPage(
  api: HttpClient,
  query: {status: TriageReviewStatus; cursor?: string},
  signal: AbortSignal,
): Promise<TriageReviewPage> {
  return api.get('/triage/sessions', {query, signal});
}

export function fetchSession(
  api: HttpClient,
  sessionId: string,
): Promise<TriageSession> {
  return api.get('/triage/sessions/{sessionId}', {path: {sessionId}});
}

export function markSessionReviewed(
  api: HttpClient,
  sessionId: string,
): Promise<void> {
  return api.post('/triage/sessions/{sessionId}/review', {path: {sessionId}});
}

export function fetchPublicationStatus(
  api: HttpClient,
): Promise<TriagePublicationStatus> {
  return api.get('/triage/publication');
}

export function publishQuestionSet(
  api: HttpClient,
  questionSetId: string,
): Promise<TriagePublicationStatus> {
  return api.put('/triage/publication', {body: {questionSetId}});
}
