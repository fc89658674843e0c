import { defineReasons } from '../language/reason';

import { planNames } from './names';

type Limit = { plan: keyof ReturnType<typeof planNames>; limit: number };

export const plansReasons = defineReasons('plans', {
  item: (i18n, { plan, limit }: Limit) =>
    i18n.t(
      'The {plan} plan allows {limit, plural, one {# piece} other {# pieces}}. Upgrade to add more.',
      { plan: planNames(i18n)[plan], limit },
    ),
  user: (i18n, { plan, limit }: Limit) =>
    i18n.t(
      'The {plan} plan allows {limit, plural, one {# user} other {# users}}. Upgrade to add more.',
      { plan: planNames(i18n)[plan], limit },
    ),
  shop: (i18n, { plan, limit }: Limit) =>
    i18n.t(
      'The {plan} plan allows {limit, plural, one {# shop} other {# shops}}. Upgrade to add more.',
      { plan: planNames(i18n)[plan], limit },
    ),
});
