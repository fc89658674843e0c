import { defineReasons } from '../language/reason';

export const stockImportReasons = defineReasons('stockImport', {});
