import { defineReasons } from '../language/reason';

export const receiptsReasons = defineReasons('receipts', {});
