export type TriageRouteParams = {
  Triage: undefined;
  TriageReview: undefined;
};
