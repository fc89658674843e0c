import { defineReasons } from '../language/reason';

export const salesReasons = defineReasons('sales', {});
