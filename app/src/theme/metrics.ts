import { Platform, StyleSheet, type TextStyle } from 'react-native';

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 };
export const radius = { thumbnail: 4, tile: 6, group: 8, button: 10, card: 14 };

/** The smallest thing that a thumb can hit. */
export const TARGET = 44;
export const ROW_HEIGHT = 50;
export const HAIRLINE = Platform.OS === 'web' ? 1 : StyleSheet.hairlineWidth;
export const MODAL_WIDTH = 640;
export const PAGE_WIDTH = 860;
export const SIDEBAR_WIDTH = 240;
export const MOTION_MS = 100;

export const typeScale = {
  /** The one amount of a payment screen. */
  amount: { fontSize: 52, lineHeight: 60, fontWeight: '700' },
  largeTitle: { fontSize: 32, lineHeight: 40, fontWeight: '700' },
  title: { fontSize: 21, lineHeight: 27, fontWeight: '700' },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 22 },
  callout: { fontSize: 16, lineHeight: 21 },
  subhead: { fontSize: 15, lineHeight: 20 },
  footnote: { fontSize: 13, lineHeight: 18 },
  tiny: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
} satisfies Record<string, TextStyle>;
