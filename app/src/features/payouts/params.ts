export type PayoutsParams = Record<never, never>;
