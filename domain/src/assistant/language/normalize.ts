import { fold } from '../../text/words';
import { MONTH } from '../../time/month-names';

const numberWords: Record<string, number> = {
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
  ten: 10,
  eleven: 11,
  twelve: 12,
  fourteen: 14,
  fifteen: 15,
  twenty: 20,
  thirty: 30,
  forty: 40,
  fifty: 50,
  sixty: 60,
  ninety: 90,
  deux: 2,
  trois: 3,
  quatre: 4,
  cinq: 5,
  sept: 7,
  huit: 8,
  dix: 10,
  onze: 11,
  douze: 12,
  quatorze: 14,
  quinze: 15,
  vingt: 20,
  trente: 30,
  quarante: 40,
  cinquante: 50,
  soixante: 60,
};

const monthRange = new RegExp(`\\b${MONTH} ?[-–] ?${MONTH}\\b`);

const token =
  /\d{4}-\d\d(?:-\d\d)?|\d{1,2}\/\d{1,4}(?:\/\d{2,4})?|\d+\.\d+|[\p{L}\p{N}]+|[€%<>$£]/gu;

/**
 * A text as plain words between single spaces, which is what every pattern of
 * the assistant is written against: `J'ai vendu 12,50€ ?` gives `j ai vendu 12.50 €`.
 */
export function normalize(text: string): string {
  const spaced = text
    .replace(/[’‘`´]/g, "'")
    // "Ça" would otherwise fold into CA, the French for turnover.
    .replace(/(^|[^\p{L}])ça(?!\p{L})/giu, '$1cela')
    .replace(/n't\b/gi, ' not')
    .replace(/'s\b/gi, '')
    .replace(/'/g, ' ');
  const plain = fold(spaced)
    .replace(monthRange, '$1 to $2')
    .replace(/\bc\.a\b\.?/g, 'ca')
    .replace(/\b(\d{1,2})[.-](\d{1,2})[.-](\d{4})\b/g, '$1/$2/$3')
    .replace(/(\d),(\d{3})\b/g, '$1$2')
    .replace(/(\d),(\d{1,2})\b/g, '$1.$2')
    .replace(
      /€ ?(\d+(?:\.\d+)?)/g,
      (whole, amount: string, at: number, all: string) =>
        /\d ?$/.test(all.slice(0, at)) && whole.includes(' ')
          ? whole
          : ` ${amount} €`,
    )
    .replace(/(\d) ?(?:euros?|eur)\b/g, '$1 €')
    .replace(/\b(?:per ?cent|pour ?cents?)\b/g, '%')
    .replace(
      /(^|[^\d-])(\d{1,2}(?:st|nd|rd|th|er)?) ?[-–] ?(\d{1,2}(?:st|nd|rd|th)?)(?![\d-])/g,
      '$1$2 to $3',
    );
  return (plain.match(token) ?? [])
    .map((word, at, words) =>
      // "Sept" is also September, unless it counts something.
      word === 'sept' &&
      !/^(dernier|jours|mois|semaines|meilleur)/.test(words[at + 1] ?? '')
        ? word
        : String(Object.hasOwn(numberWords, word) ? numberWords[word] : word),
    )
    .join(' ');
}
