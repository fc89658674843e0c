import { defineReasons } from '../language/reason';

export const accountingReasons = defineReasons('accounting', {});
