export type ConsignorsParams = {
  Consignors: { due?: string } | undefined;
  Consignor: { id: string };
};
