export type PromotionsParams = {
  Promotions: undefined;
  NewPromotion: undefined;
};
