import type { Feature } from './feature';
import { accountingFeature } from './features/accounting/feature';
import { accountsFeature } from './features/accounts/feature';
import { assistantFeature } from './features/assistant/feature';
import { bridgeFeature } from './features/bridge/feature';
import { cardDevicesFeature } from './features/card-devices/feature';
import { cashiersFeature } from './features/cashiers/feature';
import { consignorImportFeature } from './features/consignor-import/feature';
import { consignorsFeature } from './features/consignors/feature';
import { drawerFeature } from './features/drawer/feature';
import { holdsFeature } from './features/holds/feature';
import { homeFeature } from './features/home/feature';
import { itemsFeature } from './features/items/feature';
import { journalFeature } from './features/journal/feature';
import { lotsFeature } from './features/lots/feature';
import { mailFeature } from './features/mail/feature';
import { marketplaceFeature } from './features/marketplace/feature';
import { parcelsFeature } from './features/parcels/feature';
import { payoutsFeature } from './features/payouts/feature';
import { photosFeature } from './features/photos/feature';
import { policeRegisterFeature } from './features/police-register/feature';
import { popUpsFeature } from './features/pop-ups/feature';
import { practiceFeature } from './features/practice/feature';
import { promotionsFeature } from './features/promotions/feature';
import { receiptsFeature } from './features/receipts/feature';
import { invoicesFeature } from './features/receipts/invoice-routes';
import { reconciliationFeature } from './features/reconciliation/feature';
import { salesFeature } from './features/sales/feature';
import { serverStatusFeature } from './features/server-status/feature';
import { stockImportFeature } from './features/stock-import/feature';
import { syncFeature } from './features/sync/feature';
import { teamFeature } from './features/team/feature';
import { writeOutcomesFeature } from './features/write-outcomes/feature';

const shopFeatures: Feature[] = [
  accountsFeature,
  teamFeature,
  cashiersFeature,
  mailFeature,
  consignorsFeature,
  itemsFeature,
  policeRegisterFeature,
  lotsFeature,
  consignorImportFeature,
  stockImportFeature,
  photosFeature,
  syncFeature,
  salesFeature,
  holdsFeature,
  promotionsFeature,
  journalFeature,
  drawerFeature,
  cardDevicesFeature,
  bridgeFeature,
  reconciliationFeature,
  receiptsFeature,
  invoicesFeature,
  payoutsFeature,
  accountingFeature,
  popUpsFeature,
  assistantFeature,
  marketplaceFeature,
  parcelsFeature,
  serverStatusFeature,
  homeFeature,
  writeOutcomesFeature,
];

export const features: Feature[] = [
  ...shopFeatures,
  practiceFeature(shopFeatures),
];
