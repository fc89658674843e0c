import { defineReasons } from '../language/reason';

export const policeRegisterReasons = defineReasons('policeRegister', {});
