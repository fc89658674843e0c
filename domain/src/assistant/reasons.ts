import { defineReasons } from '../language/reason';

export const assistantReasons = defineReasons('assistant', {});
