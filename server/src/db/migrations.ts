import { accountingMigration } from '../features/accounting/migration';
import {
  accountsMigration,
  userLanguageMigration,
} from '../features/accounts/migration';
import {
  assistantMigration,
  assistantTurnsMigration,
  copiesMigration,
} from '../features/assistant/migration';
import { bridgeMigration } from '../features/bridge/migration';
import {
  cardAnswersMigration,
  cardDevicesMigration,
} from '../features/card-devices/migration';
import { cashiersMigration } from '../features/cashiers/migration';
import {
  consignorNumbersMigration,
  consignorsMigration,
  slipsAndRunsMigration,
} from '../features/consignors/migration';
import { drawerMigration } from '../features/drawer/migration';
import { fileChoicesMigration } from '../features/files/migration';
import { invoicesMigration } from '../features/invoices/migration';
import {
  formerlyBookedMigration,
  itemEditsMigration,
} from '../features/items/edits-migration';
import {
  itemsMigration,
  searchWordsMigration,
} from '../features/items/migration';
import {
  journalMigration,
  sealsMigration,
} from '../features/journal/migration';
import { ledgerMigration } from '../features/ledger/migration';
import { lotsMigration } from '../features/lots/migration';
import { mailMigration, mailOrderMigration } from '../features/mail/migration';
import { marketplaceMigration } from '../features/marketplace/migration';
import { parcelsMigration } from '../features/parcels/migration';
import { payoutsMigration } from '../features/payouts/migration';
import {
  photosMigration,
  photoUsageMigration,
} from '../features/photos/migration';
import { policeRegisterMigration } from '../features/police-register/migration';
import { popUpsMigration } from '../features/pop-ups/migration';
import {
  receiptIdentityMigration,
  receiptsMigration,
} from '../features/receipts/migration';
import { receiptMailsMigration } from '../features/receipts/migration';
import {
  pastFeesMigration,
  reconciliationMigration,
} from '../features/reconciliation/migration';
import { counterMigration } from '../features/sales/counter-migration';
import { lighterIndexesMigration } from '../features/sales/lighter-indexes-migration';
import { salesMigration } from '../features/sales/migration';
import { refundsMigration } from '../features/sales/refunds-migration';
import { serverStatusMigration } from '../features/server-status/migration';
import {
  stockImportMigration,
  stockImportsMigration,
} from '../features/stock-import/migration';
import { syncMigration } from '../features/sync/migration';
import { teamMigration, visitorsMigration } from '../features/team/migration';
import { writeOutcomesMigration } from '../features/write-outcomes/migration';

import type { Migration } from './migration';

/** Run in name order. A released one never changes: add the next number. */
export const migrations: Record<string, Migration> = {
  '0001-accounts': accountsMigration,
  '0002-team': teamMigration,
  '0003-mail': mailMigration,
  '0004-consignors': consignorsMigration,
  '0005-items': itemsMigration,
  '0006-police-register': policeRegisterMigration,
  '0007-lots': lotsMigration,
  '0008-stock-import': stockImportMigration,
  '0009-photos': photosMigration,
  '0010-sync': syncMigration,
  '0011-sales': salesMigration,
  '0012-ledger': ledgerMigration,
  '0013-journal': journalMigration,
  '0014-drawer': drawerMigration,
  '0015-card-devices': cardDevicesMigration,
  '0016-bridge': bridgeMigration,
  '0017-reconciliation': reconciliationMigration,
  '0018-receipts': receiptsMigration,
  '0019-payouts': payoutsMigration,
  '0020-accounting': accountingMigration,
  '0021-pop-ups': popUpsMigration,
  '0022-assistant': assistantMigration,
  '0023-marketplace': marketplaceMigration,
  '0024-parcels': parcelsMigration,
  '0025-lighter-indexes': lighterIndexesMigration,
  '0026-assistant-copies': copiesMigration,
  '0027-photo-usage': photoUsageMigration,
  '0028-assistant-turns': assistantTurnsMigration,
  '0029-consignor-numbers': consignorNumbersMigration,
  '0030-write-outcomes': writeOutcomesMigration,
  '0031-user-language': userLanguageMigration,
  '0032-receipt-identity': receiptIdentityMigration,
  '0033-card-answers': cardAnswersMigration,
  '0034-server-status': serverStatusMigration,
  '0035-seals': sealsMigration,
  '0036-visitors': visitorsMigration,
  '0037-mail-order': mailOrderMigration,
  '0038-item-edits': itemEditsMigration,
  '0039-counter': counterMigration,
  '0040-cashiers': cashiersMigration,
  '0041-receipt-mails': receiptMailsMigration,
  '0042-search-words': searchWordsMigration,
  '0043-invoices': invoicesMigration,
  '0044-file-choices': fileChoicesMigration,
  '0045-past-card-fees': pastFeesMigration,
  '0046-stock-imports': stockImportsMigration,
  '0047-refunds': refundsMigration,
  '0048-slips-and-runs': slipsAndRunsMigration,
  '0049-formerly-booked': formerlyBookedMigration,
};
