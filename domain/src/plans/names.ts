import type { Translator } from '../language/translator';

export const planNames = (
  i18n: Translator,
): Record<'free' | 'starter' | 'shop' | 'pro', string> => ({
  free: i18n.t({ id: 'Free (plan)', message: 'Free' }),
  starter: i18n.t({ id: 'Starter (plan)', message: 'Starter' }),
  shop: i18n.t({ id: 'Shop (plan)', message: 'Shop' }),
  pro: i18n.t({ id: 'Pro (plan)', message: 'Pro' }),
});
