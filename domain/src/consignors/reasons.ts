import { defineReasons } from '../language/reason';

export const consignorsReasons = defineReasons('consignors', {});
