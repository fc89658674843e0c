const label =
  /(?:point relais®?|point de retrait|lieu de retrait|adresse de retrait|(?:votre|ton) relais|relais pickup|bureau de poste|locker|pick-?up (?:point|location|shop)|collection point|access point(?:™)?(?: location)?|service ?point|parcel ?shop)[ \t]*:\s*(?=[^\n]{3})/iu;
const phrase =
  /(?:(?:au|dans\s(?:le|votre|ton)|à\s(?:votre|ton))\s(?:[Pp]oint\s[Rr]elais®?|[Rr]elais(?:\sPickup|\sColis)?|[Ll]ocker|[Pp]oint\sde\sretrait|bureau\sde\s[Pp]oste)|chez|(?:[Cc]ollect(?:ion)?|[Pp]ick ?-?up|waiting\sfor\syou|[Cc]ollect\sit)\s(?:at|from))\s+(?=\p{Lu}[^\n]{2})|(?=Packstation \d)/u;

const STREET =
  'rue|avenue|boulevard|place|all[ée]e|chemin|route|impasse|quai|cours|street|road';
const SHORTENED =
  'av|ave|bd|bld|bvd|pl|rte|imp|all|ch|che|fg|fbg|sq|st|ste|gal|mal|dr|no|b[aâ]t|ctre|cial|r[ée]s|\\p{L}';

/** A full stop, unless it ends a shortened word or a house number. */
const sentenceEnd = new RegExp(
  `(?<!(?:^|[\\s.,-])(?:${SHORTENED})|str)\\.(?=\\s|$)(?!(?<=\\d\\.) (?:${STREET}|av|bd)\\b)|!`,
  'iu',
);
const leftOpen = new RegExp(
  `(?:,|-|(?:^|[\\s,])(?:\\d{1,4}\\.?|${STREET}|av\\.?|bd\\.?|de|du|des|la))$`,
  'iu',
);
const startsStreet = new RegExp(`^(?:${STREET}|av|bd)\\b`, 'iu');
const addressLine = new RegExp(
  `^(?:\\d{5} \\p{Lu}|\\d{1,4}(?: ?(?:bis|ter))?,? (?:${STREET}|av|bd)\\b)`,
  'iu',
);

/** Mail programs wrap lines anywhere, and carriers give an address several. */
function joinedLines(text: string): string {
  const [first = '', ...rest] = text.split('\n').map(line => line.trim());
  let joined = first;
  for (const line of rest) {
    const endsInNumber = /\d\.?$/.test(joined);
    if (/^\p{Ll}/u.test(line)) joined += ` ${line}`;
    else if (
      line &&
      leftOpen.test(joined) &&
      (!endsInNumber || startsStreet.test(line))
    )
      joined += ` ${line}`;
    else if (addressLine.test(line)) joined += `, ${line}`;
    else break;
  }
  return joined;
}

/** The name and address of the place where a notice says that its parcel waits. */
export function pickupPointOf(text: string): string | null {
  const found = label.exec(text) ?? phrase.exec(text);
  if (!found) return null;
  const start = found.index + found[0].length;
  const [place = ''] = joinedLines(text.slice(start, start + 400)).split(
    sentenceEnd,
  );
  return (
    place
      .replace(/ (?:jusqu|until|avant le|before|depuis|à partir).*/i, '')
      .replace(/\s*\[.*$/, '')
      .replace(/\s+/g, ' ')
      .slice(0, 160)
      .replace(/[ .,]+$/, '') || null
  );
}
