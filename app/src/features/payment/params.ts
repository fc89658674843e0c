export type PaymentParams = {
  Payment: { saleId: string };
};
