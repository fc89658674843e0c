import { defineReasons } from '../language/reason';

export const csvReasons = defineReasons('csv', {});
