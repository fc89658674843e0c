import { isDeepStrictEqual } from 'node:util';

import {
  contractNote,
  contractSheet,
  type SignedContract,
} from '@consign/documents/consignors/contract';
import { contractTermsFor } from '@consign/documents/consignors/contract-terms';
import { isUnnamed } from '@consign/domain/accounts/new-shop-name';
import { conflict } from '@consign/domain/api/refusal';
import {
  type ContractTerms,
  type Signature,
} from '@consign/domain/consignors/contract';
import { consignorsReasons } from '@consign/domain/consignors/reasons';

import { findRow } from '../../db/find-row';
import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';
import { letterheadOf } from '../accounts/letterhead';
import type { ShopRow } from '../accounts/tables';
import { type Attachment, queueMail } from '../mail/outbox';

import { addressOf, changeConsignor, readConsignor } from './consignors';
import type { ConsignorRow } from './tables';

export function termsFor(
  shop: Readonly<ShopRow>,
  consignor: ConsignorRow,
): ContractTerms {
  if (isUnnamed(shop))
    throw conflict('shop_unnamed', consignorsReasons.shopUnnamed());
  return contractTermsFor(
    { ...letterheadOf(shop), payoutDelayDays: shop.payoutDelayDays },
    consignor,
  );
}

type StoredContract = SignedContract & { commissionPct: number };

export async function findContract(
  db: Db,
  shopId: string,
  id: string | null,
): Promise<StoredContract | null> {
  if (!id) return null;
  const row = await findRow(db, 'contracts', shopId, id);
  if (!row) return null;
  return {
    ...(JSON.parse(row.parties) as Pick<SignedContract, 'shop' | 'signer'>),
    terms: JSON.parse(row.terms) as ContractTerms,
    signature: JSON.parse(row.signature) as Signature,
    signedAt: row.signedAt,
    commissionPct: row.commissionPct,
  };
}

export async function latestContract(
  db: Db,
  consignor: ConsignorRow,
): Promise<SignedContract> {
  const contract = await findContract(
    db,
    consignor.shopId,
    consignor.contractId,
  );
  if (contract) return contract;
  throw conflict('not_signed', consignorsReasons.notSigned());
}

export const contractAttachment = (contract: SignedContract): Attachment => ({
  name: `contract-${contract.signedAt.slice(0, 10)}.pdf`,
  sheet: contractSheet(contract),
});

export async function mailContract(
  write: ShopWrite,
  consignor: ConsignorRow,
): Promise<ConsignorRow> {
  const contract = await latestContract(write.db, consignor);
  const mail = await queueMail(write, {
    to: addressOf(consignor),
    ...contractNote(contract),
    attachment: contractAttachment(contract),
  });
  return changeConsignor(write, consignor.id, { contractMailId: mail.id });
}

/** `terms` are the ones that were on screen; left out, the present ones are signed. */
export async function signContract(
  write: ShopWrite,
  consignorId: string,
  signed: { id: string; signature: Signature; terms?: ContractTerms },
): Promise<ConsignorRow> {
  const { db, shopId, shop, now } = write;
  const consignor = await readConsignor(db, shopId, consignorId);
  if (await findContract(db, shopId, signed.id)) return consignor;

  const terms = termsFor(shop, consignor);
  if (signed.terms && !isDeepStrictEqual(signed.terms, terms)) {
    throw conflict('terms_changed', consignorsReasons.termsChanged());
  }
  await db
    .insertInto('contracts')
    .values({
      shopId,
      id: signed.id,
      consignorId,
      terms: JSON.stringify(terms),
      parties: JSON.stringify({
        shop: letterheadOf(shop),
        signer: consignor.name,
      }),
      signature: JSON.stringify(signed.signature),
      commissionPct: consignor.commissionPct,
      userId: write.userId,
      signedAt: now,
    })
    .execute();
  const row = await changeConsignor(write, consignorId, {
    contractId: signed.id,
    contractMailId: null,
    contractSignedAt: now,
  });
  return row.email ? mailContract(write, row) : row;
}
