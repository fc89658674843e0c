import { defineReasons } from '../language/reason';

export const photosReasons = defineReasons('photos', {});
