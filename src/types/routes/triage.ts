export type TriageRouteParams = {
  Triage: undefined;
  TriageReview: undefined;
  TriageSession: {sessionId: string};
  TriageQuestionSet: undefined;
  TriageFlow: {flowId: string};
};
