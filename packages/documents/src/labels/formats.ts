/** Sizes are in millimetres. */
export interface LabelFormat {
  width: number;
  height: number;
  /** For an A4 sheet, whose grid is centred. A roll has one label a page. */
  sheet?: { columns: number; rows: number; columnGap: number };
}

export const labelFormats = {
  'roll-57x32': { width: 57, height: 32 },
  'roll-62x29': { width: 62, height: 29 },
  'roll-50x25': { width: 50, height: 25 },
  'roll-40x30': { width: 40, height: 30 },
  'a4-24': {
    width: 63.5,
    height: 33.9,
    sheet: { columns: 3, rows: 8, columnGap: 2.5 },
  },
  'a4-40': {
    width: 45.7,
    height: 25.4,
    sheet: { columns: 4, rows: 10, columnGap: 2.6 },
  },
} satisfies Record<string, LabelFormat>;

export type LabelFormatId = keyof typeof labelFormats;

export const defaultLabelFormat: LabelFormatId = 'roll-57x32';
