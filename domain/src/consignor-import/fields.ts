import { columnNames } from '../csv/reasons';
import type { CsvFields } from '../csv/schemas';

import { rateFields } from './commission';

export const consignorColumns = {
  number: {
    label: columnNames.consignorNumber(),
    headings: `consignor number, consignor #, consignor no, consignor id,
      account #, n° déposant, n° déposante, n° de déposant, no déposant,
      numéro déposant, numéro de déposant, numéro du déposant, code déposant,
      réf déposant, n° client, numéro client, code client, number, numéro, n°,
      no, num, #, account number, code, réf, référence, id`,
  },
  ...rateFields,
  name: {
    label: columnNames.name(),
    required: true,
    headings: `full name, nom complet, nom prénom, nom et prénom, prénom nom,
      prénom et nom, name, nom, last name, surname, nom de famille,
      consignor name, nom du déposant, nom déposant, nom de la déposante,
      consignor, consigner, déposant, déposante, déposant(e), account name,
      client, cliente, company, société`,
  },
  firstName: {
    label: columnNames.firstName(),
    headings: 'first name, given name, prénom, prénoms',
  },
  email: {
    label: columnNames.email(),
    headings: `e-mail, e-mail address, mail, courriel, adresse e-mail,
      adresse mail, adresse électronique, mél`,
  },
  phone: {
    label: columnNames.phone(),
    headings: `phone, phone number, mobile, portable, téléphone portable,
      tél portable, téléphone, tél, n° de téléphone, numéro de téléphone,
      n° tél, cell, cell phone, gsm`,
  },
  address: {
    label: columnNames.address(),
    headings: `address, adresse, adresse postale, address line 1, address 1,
      adresse 1, street address, street, rue`,
  },
  postcode: {
    label: columnNames.postcode(),
    headings: 'postcode, postal code, zip, zip code, code postal, cp',
  },
  town: { label: columnNames.town(), headings: 'city, town, ville, commune' },
  iban: {
    label: columnNames.iban(),
    headings: 'iban, n° iban, rib, rib iban, iban rib',
  },
  balance: {
    label: columnNames.balance(),
    headings: `opening balance, solde d'ouverture, solde initial,
      solde de départ, solde à payer, solde à reverser, solde dû, solde actuel,
      balance due, current balance, account balance, balance, solde,
      reste à payer, reste dû, à payer, à reverser, montant dû,
      montant à reverser, somme due, amount owed, amount due, owed, to pay, dû`,
  },
  documentType: {
    label: columnNames.documentType(),
    headings: `id type, document type, type de pièce, type de pièce d'identité,
      nature de la pièce`,
  },
  documentNumber: {
    label: columnNames.documentNumber(),
    headings: `document number, n° pièce d'identité, n° de pièce d'identité,
      numéro de pièce d'identité, n° de pièce, n° cni, cni, pièce d'identité`,
  },
} satisfies CsvFields<string>;
