export type PopUpsParams = {
  Shops: undefined;
};
