export type PrescriptionsRouteParams = {
  Prescriptions: undefined;
  Repeats: undefined;
  RepeatReview: {requestId: string};
};
