import type { DayRange } from '../../time/shop-time';

export interface Clock {
  today: string;
  /** A date with no year is the last such date on or before this day. */
  latest: string;
}

type Groups = (string | undefined)[];
type Resolve = (groups: Groups, clock: Clock) => DayRange | null;

/** A pattern, and the days that its captured words name. Null is a date that does not exist. */
export type DateRule = [string, Resolve];
