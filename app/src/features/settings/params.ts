export type SettingsParams = {
  Settings: undefined;
  Plan: undefined;
  Users: undefined;
};
