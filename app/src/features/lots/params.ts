export type LotsParams = {
  Lots: undefined;
};
