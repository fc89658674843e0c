import { accountingScreens } from '@app/features/accounting/screens';
import { assistantScreens } from '@app/features/assistant/screens';
import { cardDevicesScreens } from '@app/features/card-devices/screens';
import { consignorImportScreens } from '@app/features/consignor-import/screens';
import { consignorsScreens } from '@app/features/consignors/screens';
import { drawerScreens } from '@app/features/drawer/screens';
import { holdsScreens } from '@app/features/holds/screens';
import { homeScreens } from '@app/features/home/screens';
import { journalScreens } from '@app/features/journal/screens';
import { labelsScreens } from '@app/features/labels/screens';
import { lotsScreens } from '@app/features/lots/screens';
import { marketplaceScreens } from '@app/features/marketplace/screens';
import { moreScreens } from '@app/features/more/screens';
import { parcelsScreens } from '@app/features/parcels/screens';
import { paymentScreens } from '@app/features/payment/screens';
import { payoutsScreens } from '@app/features/payouts/screens';
import { policeRegisterScreens } from '@app/features/police-register/screens';
import { popUpsScreens } from '@app/features/pop-ups/screens';
import { promotionsScreens } from '@app/features/promotions/screens';
import { receiptsScreens } from '@app/features/receipts/screens';
import { reconciliationScreens } from '@app/features/reconciliation/screens';
import { salesScreens } from '@app/features/sales/screens';
import { settingsScreens } from '@app/features/settings/screens';
import { stockScreens } from '@app/features/stock/screens';
import { stockImportScreens } from '@app/features/stock-import/screens';
import { syncScreens } from '@app/features/sync/screens';
import { tillScreens } from '@app/features/till/screens';

import type { ScreenList } from './screen-list';

/** Every screen of a signed-in user. */
export const appScreens: ScreenList = [
  ...accountingScreens,
  ...assistantScreens,
  ...cardDevicesScreens,
  ...consignorsScreens,
  ...drawerScreens,
  ...holdsScreens,
  ...homeScreens,
  ...journalScreens,
  ...labelsScreens,
  ...lotsScreens,
  ...marketplaceScreens,
  ...moreScreens,
  ...parcelsScreens,
  ...paymentScreens,
  ...payoutsScreens,
  ...policeRegisterScreens,
  ...popUpsScreens,
  ...promotionsScreens,
  ...receiptsScreens,
  ...reconciliationScreens,
  ...salesScreens,

  ...settingsScreens,
  ...stockScreens,
  ...consignorImportScreens,
  ...stockImportScreens,
  ...syncScreens,
  ...tillScreens,
];
