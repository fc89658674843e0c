import { defineReasons } from '../language/reason';

export const teamReasons = defineReasons('team', {});
