import type { Kysely } from 'kysely';

import type { AccountingTables } from '../features/accounting/tables';
import type { AccountsTables } from '../features/accounts/tables';
import type { AssistantTables } from '../features/assistant/tables';
import type { BridgeTables } from '../features/card-requests/bridge-tables';
import type { CardDevicesTables } from '../features/card-requests/tables';
import type { CashiersTables } from '../features/cashiers/tables';
import type { ConsignorsTables } from '../features/consignors/tables';
import type { DrawerTables } from '../features/drawer/tables';
import type { FilesTables } from '../features/files/tables';
import type { InvoicesTables } from '../features/invoices/tables';
import type { ItemsTables } from '../features/items/tables';
import type { JournalTables } from '../features/journal/tables';
import type { LedgerTables } from '../features/ledger/tables';
import type { LotsTables } from '../features/lots/tables';
import type { MailTables } from '../features/mail/tables';
import type { MarketplaceTables } from '../features/marketplace/tables';
import type { ParcelsTables } from '../features/parcels/tables';
import type { PayoutsTables } from '../features/payouts/tables';
import type { PhotosTables } from '../features/photos/tables';
import type { PoliceRegisterTables } from '../features/police-register/tables';
import type { PopUpsTables } from '../features/pop-ups/tables';
import type { PromotionsTables } from '../features/promotions/tables';
import type { ReceiptsTables } from '../features/receipts/tables';
import type { ReconciliationTables } from '../features/reconciliation/tables';
import type { HoldsTables } from '../features/sales/holds/tables';
import type { SalesTables } from '../features/sales/tables';
import type { StockImportTables } from '../features/stock-import/tables';
import type { SyncTables } from '../features/sync/tables';
import type { TeamTables } from '../features/team/tables';
import type { WriteOutcomesTables } from '../features/write-outcomes/tables';

/** Names are camelCase here and snake_case in SQL. */
export type Tables = AccountsTables &
  TeamTables &
  CashiersTables &
  MailTables &
  ConsignorsTables &
  ItemsTables &
  PoliceRegisterTables &
  LotsTables &
  FilesTables &
  StockImportTables &
  PhotosTables &
  SyncTables &
  SalesTables &
  HoldsTables &
  PromotionsTables &
  LedgerTables &
  JournalTables &
  DrawerTables &
  CardDevicesTables &
  BridgeTables &
  ReconciliationTables &
  InvoicesTables &
  ReceiptsTables &
  PayoutsTables &
  AccountingTables &
  PopUpsTables &
  AssistantTables &
  MarketplaceTables &
  WriteOutcomesTables &
  ParcelsTables;

/** The database, or a transaction in it. */
export type Db = Kysely<Tables>;
