export const programUrl: string;
/** The argument that starts that program as a reader. */
export const ROLE: string;

/** For each format, the limits that the reader takes and what it gives. */
export interface Formats {
  pdf: {
    limits: { maxPages: number; maxCharacters: number };
    value: string;
  };
  workbook: {
    limits: { maxUnpacked: number; maxSheets: number };
    /** Each sheet that holds something, as CSV. */
    value: { name: string; bytes: Uint8Array }[];
  };
}

export type Reading<Value> =
  | { value: Value; problem?: undefined }
  | {
      value?: undefined;
      problem: 'tooLong' | 'tooHeavy' | 'locked' | 'damaged';
    };
