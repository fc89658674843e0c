import { defineReasons } from '../language/reason';

type Piece = { title: string };

export const itemsReasons = defineReasons('items', {
  notFound: i18n => i18n.t('This piece was not found.'),
  consignorNotFound: i18n => i18n.t('This consignor was not found.'),
  ownWithConsignor: i18n =>
    i18n.t('A piece that the shop owns cannot have a consignor.'),
  consignorNeeded: i18n => i18n.t('Choose the consignor of this piece.'),
  titleAndPriceNeeded: i18n =>
    i18n.t('A new piece needs a title and a sale price.'),
  listedTwice: i18n => i18n.t('The same piece is listed twice.'),
  skuTaken: (i18n, p: { sku: string }) =>
    i18n.t('Another piece has the SKU {sku}.', p),
  ownerFixed: (i18n, p: Piece) =>
    i18n.t(
      'The owner of “{title}” can change only while it is in stock here.',
      p,
    ),
  priceFixed: (i18n, p: Piece) =>
    i18n.t('“{title}” is sold, so its price can no longer change.', p),
  atPopUp: (i18n, p: Piece) => i18n.t('“{title}” is part of a pop-up.', p),
  notInStock: (i18n, p: Piece) => i18n.t('“{title}” is no longer in stock.', p),
  notConsigned: i18n => i18n.t('Only a consigned piece can be given back.'),
  samePiece: i18n => i18n.t('Choose two different pieces.'),
  differentOwners: i18n =>
    i18n.t('Only pieces with the same owner can be merged.'),
});
