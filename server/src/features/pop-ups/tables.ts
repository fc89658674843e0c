export type PopUpsTables = object;
