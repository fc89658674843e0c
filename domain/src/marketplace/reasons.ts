import { defineReasons } from '../language/reason';

export const marketplaceReasons = defineReasons('marketplace', {});
