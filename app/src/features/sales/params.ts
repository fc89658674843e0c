export type SalesParams = {
  Sales:
    | {
        day?: string;
        from?: string;
        to?: string;
        method?: string;
        status?: string;
        sold?: string;
        userId?: string;
        customer?: string;
      }
    | undefined;
  Sale: { id: string };
  Refund: { id: string };
  Exchange: { id: string };
  PutRight: { id: string };
};
