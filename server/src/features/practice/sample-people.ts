import { randomUUID } from 'node:crypto';

import { translatorFor } from '@consign/domain/language/translators';
import { fold } from '@consign/domain/text/words';

import type { ShopWrite } from '../../db/shop-write';
import { createConsignor } from '../consignors/consignors';
import { signContract } from '../consignors/contracts';

import { sampleSeller } from './sample-pieces';

/** A number that banks print as an example. */
export const SAMPLE_IBAN = 'FR7630006000011234567890189';

const withEmail = (name: string) => ({
  name,
  email: `${fold(name).replaceAll(' ', '.')}@example.com`,
});

export const sampleCustomers = [
  'Alice Fontaine',
  'Karim Benali',
  'Zoé Lambert',
  'Emma Roussel',
].map(withEmail);

const consignors = Object.entries({
  'Camille Martin': 40,
  'Inès Haddad': 40,
  'Hélène Dubois': 35,
  'Théo Moreau': 50,
  'Margaux Petit': 40,
  'Louise Girard': 45,
});

/** A row of loops, which passes for a signature. */
const scribble = (loops: number) => [
  Array.from({ length: loops * 12 }, (_, step) => [
    Math.round(70 + step * 4 + 24 * Math.cos(step / 2)),
    Math.round(100 + (55 - step / 3) * Math.sin(step / 2)),
  ]).flat(),
];

/** All but the last have an IBAN and a signed contract. Gives their ids. */
export async function addSampleConsignors(write: ShopWrite): Promise<string[]> {
  const ids: string[] = [];
  for (const [index, [name, commissionPct]] of consignors.entries()) {
    const complete = index < consignors.length - 1;
    const { id } = await createConsignor(write, {
      ...sampleSeller(translatorFor(write.shop.language)),
      ...withEmail(name),
      id: randomUUID(),
      address: `${3 + index * 7} rue des Capucins, 69001 Lyon`,
      documentNumber: `SAMPLE-000${index + 1}`,
      commissionPct,
      iban: complete ? SAMPLE_IBAN : null,
    });
    if (complete)
      await signContract(write, id, {
        id: randomUUID(),
        signature: scribble(4 + index),
      });
    ids.push(id);
  }
  return ids;
}
