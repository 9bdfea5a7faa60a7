export type PrescriptionsRouteParams = {
  Prescriptions: {tab?: 'medicines' | 'requests'} | undefined;
  Repeats: undefined;
  RepeatReview: {requestId: string; stage?: 'decide' | 'prepare' | 'done'};
};
