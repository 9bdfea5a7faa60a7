export type SecurityRouteParams = {
  ChangePassword: undefined;
  Devices: undefined;
};
