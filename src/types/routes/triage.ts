export type TriageRouteParams = {
  Triage: undefined;
  TriageReview: undefined;
  TriageSession: {sessionId: string; isFromQueue?: boolean};
  TriageQuestionSet: undefined;
  TriageFlow: {flowId: string};
};
