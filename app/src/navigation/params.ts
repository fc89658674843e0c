import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountingParams } from '@app/features/accounting/params';
import type { AssistantParams } from '@app/features/assistant/params';
import type { CardDevicesParams } from '@app/features/card-devices/params';
import type { ConsignorImportParams } from '@app/features/consignor-import/params';
import type { ConsignorsParams } from '@app/features/consignors/params';
import type { DrawerParams } from '@app/features/drawer/params';
import type { HoldsParams } from '@app/features/holds/params';
import type { HomeParams } from '@app/features/home/params';
import type { JournalParams } from '@app/features/journal/params';
import type { LabelsParams } from '@app/features/labels/params';
import type { LotsParams } from '@app/features/lots/params';
import type { MarketplaceParams } from '@app/features/marketplace/params';
import type { MoreParams } from '@app/features/more/params';
import type { ParcelsParams } from '@app/features/parcels/params';
import type { PaymentParams } from '@app/features/payment/params';
import type { PayoutsParams } from '@app/features/payouts/params';
import type { PoliceRegisterParams } from '@app/features/police-register/params';
import type { PopUpsParams } from '@app/features/pop-ups/params';
import type { PromotionsParams } from '@app/features/promotions/params';
import type { ReceiptsParams } from '@app/features/receipts/params';
import type { ReconciliationParams } from '@app/features/reconciliation/params';
import type { SalesParams } from '@app/features/sales/params';
import type { SettingsParams } from '@app/features/settings/params';
import type { StockParams } from '@app/features/stock/params';
import type { StockImportParams } from '@app/features/stock-import/params';
import type { SyncParams } from '@app/features/sync/params';
import type { TillParams } from '@app/features/till/params';

/** Every screen's parameters. They go into its URL, so they are strings. */
export type AppParams = AccountingParams &
  AssistantParams &
  CardDevicesParams &
  ConsignorsParams &
  DrawerParams &
  HoldsParams &
  HomeParams &
  JournalParams &
  LabelsParams &
  LotsParams &
  MarketplaceParams &
  MoreParams &
  ParcelsParams &
  PaymentParams &
  PayoutsParams &
  PoliceRegisterParams &
  PopUpsParams &
  PromotionsParams &
  ReceiptsParams &
  ReconciliationParams &
  SalesParams &
  SettingsParams &
  StockParams &
  ConsignorImportParams &
  StockImportParams &
  SyncParams &
  TillParams;

export type ScreenName = keyof AppParams;

export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<
  AppParams,
  Name
>;
