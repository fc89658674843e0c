import type { CsvFields } from '../csv/schemas';

const list = (headings: string) => headings.split(/,\s+/);

/** The columns of a stock file, under their usual English, French and Shopify names. */
export const stockFields = {
  title: {
    label: 'Title',
    required: true,
    headings: list(`title, titre, désignation, item name, product name,
      product title, item title, nom de l'article, nom du produit, nom article,
      nom produit, libellé, intitulé, name, nom, item, article, product, produit,
      piece, description, item description`),
  },
  salePrice: {
    label: 'Sale price',
    required: true,
    headings: list(`sale price, selling price, sell price, prix de vente,
      prix vente, variant price, price, prix, retail price, tag price, pv,
      unit price, prix unitaire, list price, tarif`),
  },
  brand: {
    label: 'Brand',
    headings: list('brand, marque, designer, manufacturer, vendor'),
  },
  size: { label: 'Size', headings: list('size, taille, pointure') },
  condition: { label: 'Condition', headings: list('condition, état') },
  purchasePrice: {
    label: 'Purchase price',
    headings: list(`purchase price, prix d'achat, prix achat, cost per item,
      cost price, cost, unit cost, buy price, price paid, coût d'achat, coût,
      achat, pa`),
  },
  quantity: {
    label: 'Quantity',
    headings: list(`quantity, quantité, qty, qté, variant inventory qty,
      inventory quantity, stock, in stock, on hand, nombre`),
  },
  code: {
    label: 'Barcode',
    headings: list(`barcode, variant barcode, code-barres, code-barre,
      code à barres, ean, ean13, upc, gtin`),
  },
  reference: {
    label: 'Reference (if no barcode)',
    headings: list(`sku, variant sku, ugs, reference, réf, code, item code,
      code article, item number`),
  },
  consignor: {
    label: 'Consignor',
    headings: list(`consignor, consigner, consignor name, consignor email,
      consigned by, consignment client, déposant, déposante, nom du déposant,
      nom déposant, nom de la déposante, nom déposante, email déposant,
      déposé par, owner, propriétaire`),
  },
  seller: {
    label: 'Seller',
    headings: list('seller, supplier, vendeur, fournisseur, bought from'),
  },
  status: { label: 'Status', headings: list('status, statut') },
  sold: {
    label: 'Sold (yes, or a date)',
    headings: list(`sold, sold on, date sold, sold date, sale date, vendu,
      vendue, vendu(e), vendu le, date de vente, date vente, date de sortie`),
  },
} satisfies CsvFields<string>;

export type StockField = keyof typeof stockFields;
