import { defineReasons } from '../language/reason';

export const plansReasons = defineReasons('plans', {});
