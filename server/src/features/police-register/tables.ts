export type PoliceRegisterTables = object;
