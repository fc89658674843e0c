import { defineReasons } from '../language/reason';

export const drawerReasons = defineReasons('drawer', {});
