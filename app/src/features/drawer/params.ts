export type DrawerParams = {
  CloseRegister: undefined;
  PastCloses: undefined;
  DayReport: { id: string };
};
