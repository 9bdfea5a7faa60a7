export type VideoRouteParams = {
  VideoCall: {appointmentId: string};
};
