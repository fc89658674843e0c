import { defineReasons } from '../language/reason';

export const ledgerReasons = defineReasons('ledger', {});
