export type DrawerTables = object;
