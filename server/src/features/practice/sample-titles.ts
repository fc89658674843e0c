import type { Language } from '@consign/domain/language/language';

// Samples are a shop's own records and not the app's wording, so they stay out of the catalogue.

const garments = {
  'wool coat': 'Manteau en laine',
  'trench coat': 'Trench',
  'duffle coat': 'Duffle-coat',
  'denim jacket': 'Veste en jean',
  'tweed jacket': 'Veste en tweed',
  'linen blazer': 'Blazer en lin',
  'silk blouse': 'Blouse en soie',
  'poplin shirt': 'Chemise en popeline',
  'lace blouse': 'Blouse en dentelle',
  'cotton T-shirt': 'T-shirt en coton',
  'linen top': 'Top en lin',
  'mohair cardigan': 'Gilet en mohair',
  'cashmere jumper': 'Pull en cachemire',
  'merino roll neck': 'Col roulé en mérinos',
  'wrap dress': 'Robe portefeuille',
  'midi dress': 'Robe midi',
  'tea dress': 'Robe rétro',
  'pleated skirt': 'Jupe plissée',
  'corduroy skirt': 'Jupe en velours',
  '501 jeans': 'Jean 501',
  'straight jeans': 'Jean droit',
  'cord trousers': 'Pantalon en velours',
  'leather bag': 'Sac en cuir',
  'suede shoulder bag': 'Sac en daim',
  loafers: 'Mocassins',
  'ballet flats': 'Ballerines',
  'ankle boots': 'Bottines',
  'riding boots': 'Bottes cavalières',
  'silk scarf': 'Foulard en soie',
  'wool scarf': 'Écharpe en laine',
};

/** Only colours that never agree with their noun. */
const colours = {
  Camel: 'camel',
  Navy: 'marine',
  Black: 'noir ébène',
  Burgundy: 'bordeaux',
  Sage: 'vert sauge',
  Cream: 'crème',
  Rust: 'rouille',
  Blue: 'bleu ciel',
  Mustard: 'moutarde',
  Pink: 'vieux rose',
  Green: 'vert sapin',
  Grey: 'gris perle',
};

export type GarmentName = keyof typeof garments;
export type ColourName = keyof typeof colours;

/** `Camel wool coat`, `Manteau en laine camel` */
export const sampleTitle = (
  language: Language,
  colour: ColourName,
  garment: GarmentName,
): string =>
  language === 'fr'
    ? `${garments[garment]} ${colours[colour]}`
    : `${colour} ${garment}`;
