import { defineReasons } from '../language/reason';

export const popUpsReasons = defineReasons('popUps', {});
