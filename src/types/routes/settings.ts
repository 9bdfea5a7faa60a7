export type SettingsRouteParams = {
  Settings: undefined;
  More: undefined;
  ChangePin: undefined;
  PracticeInfo: undefined;
};
