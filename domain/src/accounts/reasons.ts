import { defineReasons } from '../language/reason';

export const accountsReasons = defineReasons('accounts', {});
