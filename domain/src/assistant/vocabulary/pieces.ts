import type { Condition } from '../../items/schemas';
import type { Method } from '../query';

export const methodWords: [Method, string][] = [
  ['credit_note', 'credit notes?|store credit|(?<=(?:en|par) )avoirs?'],
  ['tap', 'tap to pay|tap|(?:paiement )?sur (?:le )?telephone'],
  ['terminal', '(?:card |payment )?terminal(?: de paiement)?|tpe'],
  ['reader', '(?:card )?reader|lecteur(?: de cartes?)?'],
  [
    'card',
    '(?:credit |debit |bank )?cards?|cartes?(?: bancaires?| bleues?)?|cb',
  ],
  ['cash', 'cash|especes?|liquide'],
  ['cheque', 'cheques?(?! cadeaux?)'],
  ['sepa_file', '(?:fichier |virement )?sepa(?: file| transfer)?'],
  ['transfer', '(?:bank |wire )?transfers?|virements?(?: bancaires?)?'],
];

export const conditionWords: [Condition, string][] = [
  [
    'new_tags',
    '(?:brand )?new with (?:the |their )?tags?(?: condition)?|b?nwt|(?:etat )?neu(?:f|fs|ve|ves) avec etiquettes?|(?:brand )?new condition|etat neuf',
  ],
  [
    'very_good',
    '(?:condition )?very good(?: condition)?|tres bon(?: etat)?|tbe',
  ],
  [
    'good',
    'good condition|condition good|(?<=(?:rated|marked|graded|as|in) )good|bon etat',
  ],
  [
    'fair',
    '(?:condition )?fair(?: condition)?|etat (?:correct|moyen|satisfaisant)|satisfaisant',
  ],
];

export const ownershipWords: ['own' | 'consigned', string][] = [
  [
    'consigned',
    '(?:on )?consignments?|consigned|(?:en |(?<!(?:combien|nombre) )de )?depots?(?: vente)?|(?:belong|belongs|belonging) to (?:my |our |the )?consignors',
  ],
  [
    'own',
    '(?:shop )?owned(?: outright)?|own(?: outright)?|(?:belong|belongs|belonging) to (?:me|us|the shop)|(?:en )?propres?|achat ferme|(?:m|nous) appartiennent|(?<=(?:pieces|items|articles|stock) (?:\\w+ ){0,2})(?:mine|ours|a (?:moi|nous))',
  ],
];

const groupsOf = (list: string) =>
  list.split(',').map(group => group.trim().split(' '));

const FOOTWEAR = `shoe chaussure, boot botte bottine, sneaker trainer, sandal sandale, loafer mocassin, heel escarpin, flat ballerine`;

export const kindWords: string[][] =
  groupsOf(`coat manteau, jacket veste blouson, blazer, trench, parka, dress robe, skirt jupe, jean, trouser pant pantalon, short,
  shirt chemise, blouse chemisier, tshirt tee, jumper sweater pull pullover, cardigan gilet, sweatshirt hoodie sweat, suit costume, jumpsuit combinaison,
  bag handbag sac, belt ceinture, scarf scarves foulard echarpe, hat chapeau, glove gant, tie cravate, wallet portefeuille,
  ${FOOTWEAR},
  necklace collier, bracelet, ring bague, earring, brooch broche, watch, sunglasses lunette, book livre, toy jouet, lamp lampe, vase`);

/** Few shoes say "shoes" in their title. */
export const withNarrowerKinds = (group: string[]): string[] =>
  group[0] === 'shoe' ? groupsOf(FOOTWEAR).flat() : group;

const materialWords = groupsOf(
  `leather cuir, wool laine, silk soie, cashmere cachemire, linen lin, denim, cotton coton, velvet velours, suede daim, mohair, lace dentelle, vintage`,
);

export const colorWords: string[][] = groupsOf(
  `black noir noire, white blanc blanche, red rouge, blue bleu bleue, green vert verte, pink rose, grey gray gris grise, brown marron, beige, navy, burgundy bordeaux, cream creme, camel, orange, purple violet, yellow jaune`,
);

/**
 * Pieces have no category, so these are looked for in titles. Each group names
 * one thing, in both languages, as a title would: plurals are added for us.
 */
export const titleWordGroups: string[][] = [
  ...kindWords,
  ...materialWords,
  ...colorWords,
];

export const withPlurals = (word: string): string[] => [
  word,
  `${word}s`,
  `${word}es`,
  `${word}x`,
];
