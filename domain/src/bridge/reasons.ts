import { defineReasons } from '../language/reason';

export const bridgeReasons = defineReasons('bridge', {});
