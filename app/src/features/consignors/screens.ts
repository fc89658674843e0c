import type { ScreenList } from '@app/navigation/screen-list';

export const consignorsScreens: ScreenList = [
  {
    name: 'Consignors',
    path: 'consignors',
    title: 'Consignors',
    load: () =>
      import('./screens/ConsignorsScreen').then(file => file.ConsignorsScreen),
  },
  {
    name: 'Consignor',
    path: 'consignors/:id',
    title: 'Consignor',
    load: () =>
      import('./screens/ConsignorScreen').then(file => file.ConsignorScreen),
  },
  {
    name: 'Ledger',
    path: 'consignors/:id/ledger',
    title: 'Ledger',
    load: () =>
      import('./screens/LedgerScreen').then(file => file.LedgerScreen),
  },
  {
    name: 'ConsignorForm',
    path: 'consignor-form',
    title: 'Consignor',
    modal: true,
    load: () =>
      import('./screens/ConsignorFormScreen').then(
        file => file.ConsignorFormScreen,
      ),
  },
  {
    name: 'Contract',
    path: 'consignors/:id/contract',
    title: 'Contract',
    modal: true,
    load: () =>
      import('./screens/ContractScreen').then(file => file.ContractScreen),
  },
];
