import type { Role, ShopSettings } from '@consign/domain/accounts/schemas';
import type { Language } from '@consign/domain/language/language';

export interface ShopRow extends ShopSettings {
  id: string;
  practice: 0 | 1;
  iban: string | null;
  createdAt: string;
  /** Rises with every change that devices sync. */
  version: number;
  /** Changes when a backup is restored, so that devices start again. */
  syncEra: number;
  /** The server's own device number in SKUs. An owner's shops start far apart. */
  firstDeviceNumber: number;
  lastDeviceNumber: number;
  lastSkuCounter: number;
  registerSeq: number;
  registerHash: string;
  lastReceiptNumber: number;
  journalSeq: number;
  journalHash: string;
  grandTotal: number;
  openDrawerId: string | null;
  lastCardPaymentAt: string | null;
  /** 1 for a visitor's shop, until its owner has confirmed their address. */
  unverified: 0 | 1;
  /** Numbers up to this may have been given in a period that a restore lost. */
  numberFloor: number;
  /** That period, until the owner has checked it. */
  lostFrom: string | null;
  lostUntil: string | null;
  /** Of the last journal entry or register line; empty before the first. */
  lastEntryAt: string;
  lastEntryDay: string;
  /** Set when an entry took that date because the clock was behind it. */
  entriesHeldAt: string | null;
  /** Every month before this one is sealed, and so is every entry before this one. */
  openMonth: string;
  firstUnsealedSeq: number;
  /** Changes with the shop's promotions; null until it has any. */
  promotionsStamp: string | null;
}

export interface UserRow {
  id: string;
  email: string;
  name: string;
  /** Null for someone who cannot sign in with a password (yet). */
  passwordHash: string | null;
  aiConsent: 0 | 1;
  language: Language | null;
  createdAt: string;
}

export interface MemberRow {
  shopId: string;
  userId: string;
  role: Role;
  createdAt: string;
}

export interface SessionRow {
  shopId: string;
  tokenHash: string;
  /** Who signed in. */
  userId: string;
  /** Who has taken over since, with a PIN. */
  cashierId: string | null;
  usedAt: string;
  /** Set when the user was removed, so that their device learns it. */
  removed: 0 | 1;
}

export interface AccountsTables {
  shops: ShopRow;
  users: UserRow;
  members: MemberRow;
  sessions: SessionRow;
  rateLimits: { key: string; count: number; endsAt: string };
}
