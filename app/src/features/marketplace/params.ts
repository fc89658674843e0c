export type MarketplaceParams = {
  ToReceive: undefined;
  Order: { id: string };
  /** Corrects the order `id`, or else adds one. */
  OrderForm: { id?: string } | undefined;
  Messages: undefined;
  Conversation: { id: string };
  MarketplaceLink: undefined;
};
