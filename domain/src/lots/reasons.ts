import { defineReasons } from '../language/reason';

export const lotsReasons = defineReasons('lots', {});
