import { z } from 'zod';

import type { Translator } from '../language/translator';

export const refundReason = z.enum([
  'changed_mind',
  'does_not_fit',
  'faulty',
  'till_mistake',
  'other',
  'exchange',
]);
export type RefundReason = z.infer<typeof refundReason>;

export const refundReasonName = (
  i18n: Translator,
  reason: RefundReason,
): string =>
  ({
    changed_mind: i18n.t('Changed their mind'),
    does_not_fit: i18n.t('Does not fit'),
    faulty: i18n.t('Faulty or not as described'),
    till_mistake: i18n.t('Mistake at the till'),
    other: i18n.t('Another reason'),
    exchange: i18n.t('Exchange'),
  })[reason];
