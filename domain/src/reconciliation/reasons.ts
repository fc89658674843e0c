import { defineReasons } from '../language/reason';

export const reconciliationReasons = defineReasons('reconciliation', {});
