export type SettingsParams = {
  Settings: undefined;
  ShopDetails: undefined;
  MoneyRules: undefined;
  Plan: undefined;
  Users: undefined;
  Support: undefined;
  Server: undefined;
  ConfirmEmail: undefined;
};
