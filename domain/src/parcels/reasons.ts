import { defineReasons } from '../language/reason';

export const parcelsReasons = defineReasons('parcels', {});
