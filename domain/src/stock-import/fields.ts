import { rateFields } from '../consignor-import/commission';
import { guessMapping, headingKey, type Mapping } from '../csv/mapping';
import { columnNames } from '../csv/reasons';
import { cellAt } from '../csv/records';
import type { CsvFields } from '../csv/schemas';
import type { CsvTable } from '../csv/table';

/** The columns of a stock file, under the headings of shops' own sheets and of other programs' exports. */
export const stockFields = {
  title: {
    label: columnNames.title(),
    required: true,
    headings: `title, titre, désignation, item name, product name,
      product title, item title, nom de l'article, nom du produit, nom article,
      nom produit, libellé, intitulé, désignation de l'article, article, item,
      product, produit, piece, objet, vêtement, name, nom, description,
      item description, description de l'article`,
  },
  salePrice: {
    label: columnNames.salePrice(),
    required: true,
    headings: `sale price, selling price, sell price, prix de vente, prix vente,
      tarif promo, variant price, tag price, price tax included, price tax incl.,
      price incl. VAT, price, prix, default price, current price, retail price,
      pv, prix de vente unitaire, unit price, prix unitaire, prix boutique,
      prix affiché, sales price, list price, tarif`,
  },
  regularPrice: {
    label: columnNames.regularPrice(),
    headings: 'regular price, tarif régulier, prix régulier',
  },
  variation: {
    label: columnNames.variation(),
    headings: `variation name, variations, variation, variant name,
      nom de la variante, nom de la variation, variantes, variante, déclinaison`,
  },
  brand: {
    label: columnNames.brand(),
    headings: 'brand, brands, marque, marques, designer, manufacturer, vendor',
  },
  size: { label: columnNames.size(), headings: 'size, taille, pointure' },
  condition: { label: columnNames.condition(), headings: 'condition, état' },
  purchasePrice: {
    label: columnNames.purchasePrice(),
    headings: `purchase price, prix d'achat, prix achat, cost per item,
      cost price, cost, unit cost, default unit cost, default cost,
      wholesale price, supply price, buy price, price paid, coût d'achat,
      coût unitaire par défaut, coût unitaire, prix de revient, coût, achat, pa`,
  },
  available: {
    label: columnNames.available(),
    headings: `in stock?, available for sale, disponible à la vente, for sale,
      à vendre, active, actif, disponible, dispo`,
  },
  quantity: {
    label: columnNames.quantity(),
    headings: `quantity, quantité, qty, qté, variant inventory qty,
      inventory quantity, current quantity*, quantité actuelle*, stock quantity,
      quantity in stock, quantité en stock, qté en stock, qty on hand,
      quantity on hand, quantity available, quantité disponible, stock actuel,
      stock disponible, in stock, on hand, inventory, available, nombre`,
  },
  code: {
    label: columnNames.code(),
    headings: `barcode, variant barcode, code-barres, code-barre, code à barres,
      ean, ean13, code ean, upc, gtin, gtin upc ean or isbn, gtin upc ean ou isbn`,
  },
  reference: {
    label: columnNames.codeReference(),
    headings: `sku, variant sku, ugs, custom sku, reference, réf, code,
      item code, code article, référence article, réf article, n° article,
      numéro d'article, n° étiquette, item number, item #, internal reference,
      référence interne`,
  },
  ...rateFields,
  consignorNumber: {
    label: columnNames.consignorNumber(),
    headings: `consignor number, consignor #, consignor no, consignor id,
      account number, account #, n° déposant, n° déposante, n° de déposant,
      no déposant, numéro déposant, numéro de déposant, numéro du déposant,
      numéro de la déposante, code déposant, réf déposant, id déposant`,
  },
  consignor: {
    label: columnNames.consignor(),
    headings: `consignor, consigner, consignor name, consigned by,
      consignment client, déposant, déposante, déposant(e), déposants,
      nom du déposant, nom déposant, nom de la déposante, nom déposante,
      déposé par, owner, propriétaire, account name, account, consignor email,
      email déposant, last name, nom prénom, nom et prénom, prénom nom, nom, name`,
  },
  consignorFirstName: {
    label: columnNames.consignorFirstName(),
    headings: 'prénom, first name, prénom du déposant, prénom déposant',
  },
  depositedOn: {
    label: columnNames.depositedOn(),
    headings: `date de dépôt, date dépôt, date du dépôt, déposé le, déposée le,
      date d'entrée, date entrée, entrée le, entré le, date de réception,
      reçu le, deposit date, date of deposit, date deposited, deposited on,
      date received, received, date in, intake date, date consigned,
      consigned on`,
  },
  seller: {
    label: columnNames.seller(),
    headings: 'seller, supplier, vendeur, fournisseur, bought from',
  },
  status: {
    label: columnNames.status(),
    headings: 'status, statut, item status, situation',
  },
  sold: {
    label: columnNames.sold(),
    headings: `sold, sold on, date sold, sold date, sale date, vendu, vendue,
      vendu(e), vendu le, vendue le, date de vente, date vente`,
  },
  givenBack: {
    label: columnNames.givenBack(),
    headings: `rendu, rendue, rendu le, rendue le, restitué, restitué le,
      retiré, retiré le, repris, repris le, récupéré, récupéré le, retourné,
      retourné le, date de retour, date retour, date de restitution,
      date de retrait, date de reprise, returned, returned on, date returned,
      return date, given back, picked up`,
  },
  paidOut: {
    label: columnNames.paidOut(),
    headings: `payé, payée, payé le, payée le, réglé, réglée, réglé le,
      date de paiement, date de règlement, reversé le, paid, paid on, paid out,
      date paid, payout date`,
  },
  archived: {
    label: columnNames.archived(),
    headings: `archived, archivé, archivée, deleted, supprimé, date de sortie,
      date sortie, sorti, sortie, sorti le, donated, donné`,
  },
} satisfies CsvFields<string>;

export type StockField = keyof typeof stockFields;

export function guessStockMapping(table: CsvTable): Mapping<StockField> {
  const guess = guessMapping(table.headings, stockFields);
  // Beside an “Article” column, “Nom” is a person's, unless the articles are only codes.
  const isBareName = /^(nom|name)$/.test(
    headingKey(table.headings[guess.consignor ?? -1] ?? ''),
  );
  const titlesAreCodes = table.firstRows.every(row =>
    /^(\S*\d\S*)?$/.test(cellAt(row, guess.title)),
  );
  if (isBareName && titlesAreCodes) {
    guess.reference ??= guess.title;
    [guess.title, guess.consignor] = [guess.consignor, null];
  }
  if (guess.consignor === null) guess.consignorFirstName = null;
  if (guess.salePrice === null)
    [guess.salePrice, guess.regularPrice] = [guess.regularPrice, null];
  return guess;
}
