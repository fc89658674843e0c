export type MarketplaceParams = {
  ToReceive: undefined;
  Messages: undefined;
  MarketplaceLink: undefined;
};
