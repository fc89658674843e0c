import * as SEPA from 'sepa';

import { payoutReference } from '@consign/domain/payouts/rules';
import {
  type AccountHolder,
  MAX_SEPA_NAME,
  sepaText,
} from '@consign/domain/payouts/sepa';
import { shopClock } from '@consign/domain/time/shop-time';

interface Transfer {
  shop: AccountHolder & { id: string; timeZone: string; practice: 0 | 1 };
  consignor: AccountHolder;
  number: number;
  amount: number;
  createdAt: string;
}

/** A pain.001.001.09 file that holds one transfer. */
export function sepaFile({
  shop,
  consignor,
  number,
  amount,
  createdAt,
}: Transfer): string {
  const reference = payoutReference(number);
  const shopName = sepaText(shop.name, MAX_SEPA_NAME);
  // The library reads dates on this computer's clock, so give it the shop's.
  const created = new Date(
    shopClock(createdAt, shop.timeZone).replace(' ', 'T'),
  );

  const document = new SEPA.Document('pain.001.001.09');
  // A bank turns down an id that it has seen, which stops a second upload.
  document.grpHdr.id = `${reference}-${shop.id.replaceAll('-', '').slice(0, 16)}`;
  document.grpHdr.created = created;
  document.grpHdr.initiatorName = shopName;

  const payment = document.createPaymentInfo();
  payment.requestedExecutionDate = created;
  payment.debtorName = shopName;
  payment.debtorIBAN = shop.iban ?? '';
  document.addPaymentInfo(payment);

  const transfer = payment.createTransaction();
  transfer.creditorName = sepaText(consignor.name, MAX_SEPA_NAME);
  transfer.creditorIBAN = consignor.iban ?? '';
  transfer.amount = amount / 100;
  transfer.end2endId = document.grpHdr.id;
  transfer.remittanceInfo = `${shop.practice ? 'PRACTICE ' : ''}${shopName} ${reference}`;
  payment.addTransaction(transfer);
  return document.toString();
}
