import { i18n } from '@app/language/i18n';
import type { ScreenList } from '@app/navigation/screen-list';

export const consignorsScreens: ScreenList = [
  {
    name: 'Consignors',
    path: 'consignors',
    title: () => i18n.t('Consignors'),
    load: () =>
      import('./screens/ConsignorsScreen').then(file => file.ConsignorsScreen),
  },
  {
    name: 'Consignor',
    path: 'consignors/:id',
    title: () => i18n.t('Consignor'),
    load: () =>
      import('./screens/ConsignorScreen').then(file => file.ConsignorScreen),
  },
  {
    name: 'Ledger',
    path: 'consignors/:id/ledger',
    title: () => i18n.t('Ledger'),
    load: () =>
      import('./screens/LedgerScreen').then(file => file.LedgerScreen),
  },
  {
    name: 'ConsignorForm',
    path: 'consignor-form',
    title: () => i18n.t('Consignor'),
    modal: true,
    load: () =>
      import('./screens/ConsignorFormScreen').then(
        file => file.ConsignorFormScreen,
      ),
  },
  {
    name: 'Contract',
    path: 'consignors/:id/contract',
    title: () => i18n.t('Contract'),
    modal: true,
    load: () =>
      import('./screens/ContractScreen').then(file => file.ContractScreen),
  },
  {
    name: 'NewSlip',
    path: 'consignors/:consignorId/slip',
    title: () => i18n.t('Deposit slip'),
    modal: true,
    load: () =>
      import('./screens/NewSlipScreen').then(file => file.NewSlipScreen),
  },
  {
    name: 'Slip',
    path: 'consignor-slips/:id',
    title: () => i18n.t('Deposit slip'),
    modal: true,
    load: () => import('./screens/SlipScreen').then(file => file.SlipScreen),
  },
];
