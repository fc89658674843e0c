export type MarketplaceParams = {
  ToReceive: undefined;
  Order: { id: string };
  OrderForm: undefined;
  Messages: undefined;
  Conversation: { id: string };
  MarketplaceLink: undefined;
};
