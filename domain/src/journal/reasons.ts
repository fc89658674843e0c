import { defineReasons } from '../language/reason';

export const journalReasons = defineReasons('journal', {});
