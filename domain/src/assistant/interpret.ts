import type { Reason } from '../language/reason';
import type { Translator } from '../language/translator';

import { generalGuides } from './guides/general';
import { type Guide, particularGuides } from './guides/particular';
import { Clues, type ShopContext } from './language/clues';
import { normalize } from './language/normalize';
import { readAction } from './language/read-action';
import { readQuery } from './language/read-query';
import { words } from './language/sentence';
import { respell } from './language/spelling';
import { type ActionRequest, type Query, Unclear } from './query';
import { unclear } from './unclear';

type Wording = (i18n: Translator) => string;

export type Meaning =
  | { kind: 'query'; query: Query }
  | { kind: 'guide'; guide: Guide }
  | { kind: 'action'; request: ActionRequest }
  | { kind: 'screen'; title: Wording; link: string }
  | { kind: 'unclear'; reason: Reason };

const asksHow = words(
  'how (?:to|(?:do|can|should|would) (?:i|we|you)|does .* work)|where (?:do|can|is|are)|(?:can|may) (?:i|we)(?! (?:see|get|have|know))|what can you|explain|help|steps|comment(?! (?:se|s|vont|va|evolue\\w*|marchent|sont|ont|a|cela|etait|etaient))|ou (?:est|sont|puis|trouver|voir)|explique[rz]?|aide',
);
const wantsTo = words(
  '(?:(?:want|need|like) to|je (?:veux|voudrais|souhaite))(?<=^(?:i|we|je) .*)(?! (?:know|see|check|find|compare|get|have|savoir|voir|connaitre|comparer|le|la|les|mon|ma|mes)(?: |$))',
);
const opens =
  /^(?:please )?(?:open|go to|take me to|ouvr(?:e|ez|ir)|(?:aller|va) (?:a|au|aux|dans))(?: (?:the|my|our|le|la|les|l|mon|ma|mes))? (.+?)(?: (?:screen|page|list))?$/;

const screens: [Wording, string, RegExp][] = [
  [i18n => i18n.t('Till'), 'till', /^(till|caisse)$/],
  [i18n => i18n.t('Sales'), 'sales', /^(sales|ventes)$/],
  [i18n => i18n.t('Stock'), 'stock', /^(stock|inventory)$/],
  [i18n => i18n.t('Consignors'), 'consignors', /^(consignors|deposants)$/],
];

const guideFor = (text: string) =>
  [...particularGuides, ...generalGuides].find(guide =>
    guide.about.every(pattern => words(pattern).test(text)),
  );

function read(text: string, question: string, shop: ShopContext): Meaning {
  const target = opens.exec(text)?.[1];
  const screen = screens.find(([, , pattern]) => pattern.test(target ?? ''));
  if (screen) return { kind: 'screen', title: screen[0], link: screen[1] };

  if (asksHow.test(text) && !/^how m(uch|any) /.test(text)) {
    const guide = guideFor(text);
    if (guide) return { kind: 'guide', guide };
    throw new Unclear(unclear.whatIAnswer());
  }
  try {
    const request = readAction(text, question, shop);
    if (request) return { kind: 'action', request };
    const task = wantsTo.test(text) && guideFor(text);
    if (task) return { kind: 'guide', guide: task };
    const typed = new Clues(target ?? text, question, shop);
    const clues =
      typed.unknown.length > 0
        ? new Clues(respell(target ?? text, typed.unknown), question, shop)
        : typed;
    return { kind: 'query', query: readQuery(clues, shop.today) };
  } catch (error) {
    const guide = (target ?? wantsTo.test(text)) && guideFor(text);
    if (guide && error instanceof Unclear) return { kind: 'guide', guide };
    throw error;
  }
}

/** What a question in English or French asks for. It never guesses. */
export function interpret(question: string, shop: ShopContext): Meaning {
  try {
    return read(normalize(question), question, shop);
  } catch (error) {
    if (error instanceof Unclear)
      return { kind: 'unclear', reason: error.reason };
    throw error;
  }
}
