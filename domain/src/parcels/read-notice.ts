import { fold } from '../text/words';

import { type Carrier, carriers } from './carriers';
import { pickupPointOf } from './pickup-point';
import type { ParcelNotice, ParcelStatus } from './schemas';
import { saysSentBack } from './sent-back';

export interface Mail {
  /** The sender's address. */
  from: string;
  subject: string;
  text: string;
  receivedAt: string;
}

/** A notice says what matters near its top. */
const READ_LENGTH = 20_000;

const labelled =
  /(?:tracking|parcel|package|shipment|waybill|consignment|suivi|colis|exp[ée]dition|envoi)(?:\s{1,3}(?:number|no\.?|id|code|num[ée]ro|n[°º]|is|est|mondial relay|relais colis|chronopost|colissimo|dhl|dpd|ups)){0,4}[\s:#]{1,8}((?:\d{4} ){2,4}\d{1,4}|[A-Z0-9]{8,26})(?![A-Za-z0-9])/giu;

// Each is tried on one sentence at a time, folded.
const statuses: [ParcelStatus, RegExp][] = [
  [
    'ready',
    /(?:est|sont) (?:maintenant |desormais |toujours |bien )?(?:disponible|a (?:votre )?disposition)|colis disponible|(?:vous |\bt ?)attend\b|(?:retirez?|recuperez?) le\b|viens (?:le )?(?:retirer|chercher|recuperer)|please (?:pick it up|collect it)|pret a etre retire|a retirer|venez (?:le )?(?:retirer|chercher|recuperer)|(?:livre|arrive|depose) (?:dans|en|au|a) (?:votre |ton |le |la |une? )?(?:point|relais|locker|bureau de poste|consigne|packstation)|(?:ready|available) (?:for|to) (?:pick|collect|be collected|be picked)|waiting for you|awaiting collection|(?:delivered to|arrived at) (?:the |your |an? )?(?:\w+ )?(?:access point|service ?point|pick ?up|parcel ?shop|locker|packstation|post office|collection point)/,
  ],
  [
    'collected',
    /a (?:bien )?ete (?:retire|livre|remis(?! (?:a|au) (?:transporteur|mondial|chronopost|colissimo|la poste|dpd|dhl|ups))|recupere|distribue)|(?:avez|tu as) (?:bien )?(?:retire|recupere)|(?:colis|est) (?:retire|livre)\b|(?:has been|was|have been) (?:successfully )?(?:delivered|collected|picked up)(?! (?:from the (?:sender|shipper|seller)|by (?:ups|dhl|dpd|our|the (?:carrier|driver))))|you(?:ve| have)? (?:collected|picked up)|(?:parcel|package|shipment) (?:delivered|collected)|^delivered\b/,
  ],
  [
    'in_transit',
    /en (?:cours d|route|chemin|transit|preparation)|pris en charge|expedie|confie|remis (?:a|au)|arrive bientot|sera (?:livre|disponible)|on (?:its|the) way|in transit|shipped|dispatched|out for delivery|will (?:be delivered|arrive|deliver)|(?:scheduled|estimated|expected) delivery|(?:collected|picked up) (?:from|by)|could not be delivered|pas pu etre livre/,
  ],
];

/** "As soon as it is available" and "it will be delivered" are not news of either. */
const notYet =
  /\b(?:des qu|lorsqu|quand|une fois|si |sera|bientot|when |once |as soon as|if |will |not |pas )/;

/** A notice of return may recall that the parcel “was waiting”. */
const noLonger = /\b(?:etait|ete|nest plus|was|been|no longer)\b/;

function carrierOf({ from, subject, text }: Mail): Carrier | undefined {
  const host = `.${from.toLowerCase().split('@')[1] ?? ''}`;
  const bySender = carriers.find(({ domains }) =>
    domains.some(domain => host.endsWith(`.${domain}`)),
  );
  // "Relais colis" is also an everyday name for any pickup point, so it is tried last.
  const byName = [...carriers].sort(
    (a, b) =>
      Number(a.name === 'Relais Colis') - Number(b.name === 'Relais Colis'),
  );
  return (
    bySender ??
    byName.find(({ mention }) => mention.test(subject)) ??
    byName.find(({ mention }) => mention.test(text))
  );
}

function trackingOf(carrier: Carrier, text: string): string | undefined {
  const candidates = [...text.matchAll(labelled)].map(([, number = '']) =>
    number.replace(/ /g, '').toUpperCase(),
  );
  return (
    candidates.find(
      number => /\d{4}/.test(number) && carrier.format.test(number),
    ) ?? carrier.ownFormat?.exec(text)?.[0]
  );
}

/** The first sentence that gives a status decides, so the subject counts most. */
function statusOf(
  subject: string,
  text: string,
  namesPickupPoint: boolean,
): ParcelStatus | undefined {
  const sentences = [subject, ...text.split(/[.!?]\s|\n\s*\n/)].map(sentence =>
    fold(sentence).replaceAll('-', ' '),
  );
  const found = sentences.flatMap(sentence =>
    statuses.flatMap(([status, pattern]) => {
      const match = pattern.exec(sentence);
      const lead = sentence.slice(0, match?.index);
      const holds = match && (status === 'in_transit' || !notYet.test(lead));
      return holds ? { status, lead, words: match[0] } : [];
    }),
  );
  const hasArrived =
    namesPickupPoint &&
    sentences.some(said => /(?:est|has) arrived?\b/.test(said));
  const ready = found.filter(({ status }) => status === 'ready');
  const waits = hasArrived || ready.some(({ lead }) => !noLonger.test(lead));
  if (sentences.some((said, at) => saysSentBack(said, at > 0 && waits)))
    return 'returned';
  const [first] = found;
  // “Delivered” is how some carriers announce a parcel left at a pickup point.
  if (first?.status === 'collected' && /livre|delivered/.test(first.words))
    return ready.length > 0 ? 'ready' : 'collected';
  return first?.status ?? (hasArrived ? 'ready' : undefined);
}

/** What an e-mail says of a parcel, or null if it is no carrier's notice. */
export function readNotice(received: Mail): ParcelNotice | null {
  const mail = {
    ...received,
    text: received.text.slice(0, READ_LENGTH).replace(/\u00a0/g, ' '),
  };
  const carrier = carrierOf(mail);
  const tracking =
    carrier && trackingOf(carrier, `${mail.subject}\n${mail.text}`);
  const pickupPoint = pickupPointOf(mail.text);
  const status = statusOf(mail.subject, mail.text, pickupPoint !== null);
  if (!carrier || !tracking || !status) return null;
  return {
    carrier: carrier.name,
    tracking,
    status,
    pickupPoint,
    updatedAt: mail.receivedAt,
  };
}

const progress: ParcelStatus[] = [
  'in_transit',
  'ready',
  'collected',
  'returned',
];

/** A parcel after one more notice. Mail can come out of order; a parcel never goes back. */
export function applyNotice<P extends ParcelNotice>(
  parcel: P,
  notice: ParcelNotice,
): P {
  const isLater = notice.updatedAt >= parcel.updatedAt;
  return {
    ...parcel,
    status:
      progress.indexOf(notice.status) > progress.indexOf(parcel.status)
        ? notice.status
        : parcel.status,
    pickupPoint: isLater
      ? (notice.pickupPoint ?? parcel.pickupPoint)
      : (parcel.pickupPoint ?? notice.pickupPoint),
    updatedAt: isLater ? notice.updatedAt : parcel.updatedAt,
  };
}
