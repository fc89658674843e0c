import { defineReasons } from '../language/reason';

export const apiReasons = defineReasons('api', {});
