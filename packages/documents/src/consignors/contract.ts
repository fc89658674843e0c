import {
  type ContractTerms,
  type Signature,
  SIGNATURE_PAD,
} from '@consign/domain/consignors/contract';
import { translatorFor } from '@consign/domain/language/translators';

import { documentTime, type Letterhead } from '../letterhead';
import type { Sheet, SheetBlock } from '../sheet/sheet';

import { type CoverNote, coverNote } from './cover-note';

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
  const i18n = translatorFor(shop.language);
  const caption = i18n.t('Signed on screen by {name}, {time}', {
    name: contract.signer,
    time: documentTime(contract.signedAt, shop),
  });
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

export function contractNote(contract: SignedContract): CoverNote {
  const i18n = translatorFor(contract.shop.language);
  return coverNote(
    contractSheet(contract),
    contract.signer,
    i18n.t('Here is the consignment contract that you signed.'),
  );
}
