import { defineReasons } from '../language/reason';

export const payoutsReasons = defineReasons('payouts', {});
