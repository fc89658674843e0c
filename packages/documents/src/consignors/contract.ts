import {
  type ContractTerms,
  type Signature,
  SIGNATURE_PAD,
} from '@consign/domain/consignors/contract';

import { documentTime, type Letterhead } from '../letterhead';
import type { Sheet, SheetBlock } from '../sheet/sheet';

import { type CoverNote, coverNote } from './cover-note';
import { consignorWords } from './words';

/** Everything as it was when the consignor signed. */
export interface SignedContract {
  shop: Letterhead;
  signer: string;
  terms: ContractTerms;
  signature: Signature;
  signedAt: string;
}

export function contractSheet(contract: SignedContract): Sheet {
  const { shop, terms } = contract;
  const clauses = terms.clauses.flatMap<SheetBlock>((clause, i) => [
    { kind: 'heading', text: `${i + 1}. ${clause.heading}` },
    { kind: 'paragraph', text: clause.text },
  ]);
  const caption = consignorWords(shop.language).signedBy(
    contract.signer,
    documentTime(contract.signedAt, shop),
  );
  return {
    shop,
    title: terms.title,
    blocks: [
      ...clauses,
      {
        kind: 'signature',
        caption,
        strokes: contract.signature,
        pad: SIGNATURE_PAD,
      },
    ],
  };
}

export const contractNote = (contract: SignedContract): CoverNote =>
  coverNote(
    contractSheet(contract),
    contract.signer,
    consignorWords(contract.shop.language).contractMail,
  );
