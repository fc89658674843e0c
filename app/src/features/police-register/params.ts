export type PoliceRegisterParams = {
  PoliceRegister: undefined;
};
