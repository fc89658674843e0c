export type PayoutsParams = {
  NewPayout: { consignorId: string };
  Payout: { id: string };
  PayEveryone: undefined;
  PayoutRun: { id: string };
};
