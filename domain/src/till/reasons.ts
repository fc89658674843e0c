import { defineReasons } from '../language/reason';

export const tillReasons = defineReasons('till', {});
