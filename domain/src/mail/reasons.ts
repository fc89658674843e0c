import { defineReasons } from '../language/reason';

export const mailReasons = defineReasons('mail', {});
