export type PayoutsParams = {
  NewPayout: { consignorId: string };
  Payout: { id: string };
};
