import { defineReasons } from '../language/reason';

export const itemsReasons = defineReasons('items', {});
