import { defineReasons } from '../language/reason';

import { methodName, type PaymentMethod } from './methods';

type Amount = { amount: number };
type Titled = { title: string };

export const salesReasons = defineReasons('sales', {
  saleNotFound: i18n => i18n.t('This sale was not found.'),
  paymentNotFound: i18n => i18n.t('This payment was not found.'),
  pieceNotFound: i18n => i18n.t('This piece was not found.'),
  noteNotFound: i18n => i18n.t('This credit note was not found.'),
  sellerRemoved: i18n => i18n.t('You were removed from this shop.'),
  idTaken: i18n => i18n.t('This id is already used for something else.'),
  newPieceOffSale: i18n =>
    i18n.t('Every new piece must be on a line of this sale.'),
  noPayment: i18n => i18n.t('Choose how this sale is paid.'),

  pieceToReceive: (i18n, p: Titled) =>
    i18n.t('{title} has not been received yet.', p),
  pieceBeingPaid: (i18n, p: Titled) =>
    i18n.t('{title} is held by a sale that is being paid.', p),
  pieceHeld: (i18n, p: Titled & { name: string }) =>
    i18n.t('{title} is on hold for {name}.', p),
  pieceLent: (i18n, p: Titled) => i18n.t('{title} is lent to a pop-up.', p),
  pieceSold: (i18n, p: Titled) => i18n.t('{title} is already sold.', p),
  pieceGivenBack: (i18n, p: Titled) => i18n.t('{title} was given back.', p),
  pieceMerged: (i18n, p: Titled) =>
    i18n.t('{title} was merged into another piece.', p),
  pieceWrittenOff: (i18n, p: Titled) => i18n.t('{title} was written off.', p),

  priceChanged: (i18n, p: { total: number }) =>
    i18n.t('A price was changed. The total is now {total}.', {
      total: i18n.money(p.total),
    }),
  agreedTooHigh: i18n => i18n.t('An agreed price cannot be above the price.'),
  aboveCeiling: (i18n, p: { ceiling: number }) =>
    i18n.t('A discount above {ceiling} needs the owner’s approval.', {
      ceiling: i18n.percent(p.ceiling),
    }),
  loweredAboveCeiling: (i18n, p: { ceiling: number }) =>
    i18n.t(
      'A price was lowered by staff, which counts as a discount. Above {ceiling}, it needs the owner’s approval.',
      { ceiling: i18n.percent(p.ceiling) },
    ),
  notTheOwner: i18n => i18n.t('That is not the owner’s e-mail and password.'),

  paymentInProgress: i18n =>
    i18n.t('A card payment on this sale has no result yet. Settle it first.'),
  refundInProgress: i18n =>
    i18n.t('A card refund on this sale has no result yet. Settle it first.'),
  returnInProgress: i18n =>
    i18n.t('A card return on this sale has no result yet. Settle it first.'),
  saleFailed: i18n =>
    i18n.t('This sale was abandoned or declined. Start a new one.'),
  salePaid: i18n => i18n.t('This sale is already paid.'),
  tooManyAttempts: i18n => i18n.t('This sale has had too many attempts.'),
  onlyLeftToPay: (i18n, p: Amount) =>
    i18n.t('Only {amount} is left to pay.', { amount: i18n.money(p.amount) }),
  nothingToPay: i18n =>
    i18n.t('There is nothing to pay. Choose Cash to finish this sale.'),
  paymentOfNothing: i18n => i18n.t('A payment must be above 0.'),
  tenderedTooLow: (i18n, p: Amount) =>
    i18n.t('The cash handed over is less than {amount}.', {
      amount: i18n.money(p.amount),
    }),
  cashLimit: (i18n, p: Amount) =>
    i18n.t(
      'French residents may not pay any cash on a sale above {amount}. Choose another method.',
      { amount: i18n.money(p.amount) },
    ),
  cashLimitAbroad: (i18n, p: Amount) =>
    i18n.t(
      'No cash can be taken on a sale above {amount}, even from a customer who lives abroad.',
      { amount: i18n.money(p.amount) },
    ),
  noteTooLow: (i18n, p: Amount) =>
    i18n.t('This credit note has {amount} left.', {
      amount: i18n.money(p.amount),
    }),
  noteForVoucher: i18n =>
    i18n.t('A credit note cannot pay for a gift card or a deposit.'),
  noteBeingRefunded: i18n =>
    i18n.t(
      'This gift card or deposit is being refunded. Settle that refund first.',
    ),
  balanceTooLow: (i18n, p: Amount) =>
    i18n.t('This consignor has {amount} to spend.', {
      amount: i18n.money(p.amount),
    }),
  secondConsignor: i18n =>
    i18n.t('A sale can be paid from one consignor’s balance only.'),

  saleNotPaid: i18n => i18n.t('Only a paid sale can be refunded.'),
  pieceNotOnSale: i18n => i18n.t('One of these pieces is not on this sale.'),
  pieceRefunded: (i18n, p: Titled) => i18n.t('{title} is already refunded.', p),
  voucherRefunded: i18n =>
    i18n.t('This gift card or deposit is already refunded.'),
  voucherSpent: i18n =>
    i18n.t('Some of this gift card or deposit has been spent.'),
  methodTooLow: (i18n, p: Amount & { method: PaymentMethod }) =>
    i18n.t(
      '{method} can refund {amount} of this sale. Use a credit note, or refund in parts.',
      { method: methodName(i18n, p.method), amount: i18n.money(p.amount) },
    ),
  nothingToReturn: i18n => i18n.t('There is nothing to return on this sale.'),
  returnBySameMethod: i18n =>
    i18n.t('Money goes back by the method that took it.'),

  notByHand: i18n =>
    i18n.t('Only payments confirmed by hand can be put right.'),
  alreadyGivenBack: i18n =>
    i18n.t('Money was already given back on this sale.'),
  registerClosed: i18n =>
    i18n.t('The register was closed since this payment. Refund it instead.'),
  refundLimit: (i18n, p: { limit: number }) =>
    i18n.t(
      'Refunding more than {limit} of a sale needs the owner’s approval.',
      {
        limit: i18n.money(p.limit),
      },
    ),
  correctionNeedsOwner: i18n =>
    i18n.t('Putting a wrong tap right needs the owner’s approval.'),
  anothersTap: i18n =>
    i18n.t('Only the owner can put right somebody else’s tap.'),
  otherWayNeedsOwner: i18n =>
    i18n.t('Only the owner can give card money back another way.'),
  otherWayIsCashOrTransfer: i18n =>
    i18n.t('Only card money can go back another way, in cash or by transfer.'),
  didCome: i18n =>
    i18n.t(
      'This payment was counted in the drawer or confirmed by its device.',
    ),
  nothingPaid: i18n => i18n.t('Nothing was paid on this sale.'),
});
