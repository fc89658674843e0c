export type LotsParams = {
  Lots: undefined;
  Lot: { id: string };
  LotForm: undefined;
};
