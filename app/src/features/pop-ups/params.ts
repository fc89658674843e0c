export type PopUpsParams = {
  Shops: undefined;
  NewShop: undefined;
  NewPopUp: undefined;
  PopUpPieces: { id: string };
};
