import { defineReasons } from '../language/reason';

export const cardDevicesReasons = defineReasons('cardDevices', {});
