export type DrawerParams = {
  CloseRegister: undefined;
};
