import { defineReasons } from '../language/reason';

export const syncReasons = defineReasons('sync', {});
