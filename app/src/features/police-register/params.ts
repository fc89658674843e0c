export type PoliceRegisterParams = {
  PoliceRegister: undefined;
  RegisterLine: { id: string };
  Correction: { id: string };
};
