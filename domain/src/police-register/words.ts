import { conditionNames } from '../items/names';
import { condition } from '../items/schemas';
import { english, type Translator } from '../language/translator';

import type { PaidBy } from './schemas';

export const paidByNames = (i18n: Translator): Record<PaidBy, string> => ({
  cash: i18n.t('Cash'),
  card: i18n.t('Card'),
  transfer: i18n.t('Transfer'),
  cheque: i18n.t('Cheque'),
  gift: i18n.t('Gift'),
  deposit: i18n.t({ id: 'Deposit (consigned piece)', message: 'Deposit' }),
});

export const completionNote = (i18n: Translator): string =>
  i18n.t('Completed from the consignor’s record');

const englishConditions = conditionNames(english);

/** A description as it is shown: a condition that was saved in English is translated. */
export const descriptionIn = (i18n: Translator, description: string): string =>
  description
    .split(', ')
    .map((part, place) => {
      const saved =
        place > 0 &&
        condition.options.find(name => englishConditions[name] === part);
      return saved ? conditionNames(i18n)[saved] : part;
    })
    .join(', ');
