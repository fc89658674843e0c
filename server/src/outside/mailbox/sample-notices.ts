import type { ParcelNotice } from '@consign/domain/parcels/schemas';
import { instantAfter } from '@consign/domain/time/shop-time';

/** What a practice shop shows in place of a mailbox. */
export function sampleNotices(now: string): ParcelNotice[] {
  const hoursAgo = (hours: number) => instantAfter(now, -hours * 3_600_000);
  return [
    {
      carrier: 'Mondial Relay',
      tracking: '48213377',
      status: 'ready',
      pickupPoint: 'Tabac de la Gare, 4 place de la Gare',
      updatedAt: hoursAgo(3),
    },
    {
      carrier: 'Chronopost',
      tracking: 'XW481516234TS',
      status: 'ready',
      pickupPoint: 'Presse du Marché, 18 rue des Halles',
      updatedAt: hoursAgo(20),
    },
    {
      carrier: 'Colissimo',
      tracking: '6A20417733905',
      status: 'in_transit',
      pickupPoint: null,
      updatedAt: hoursAgo(9),
    },
    {
      carrier: 'DPD',
      tracking: '25007811402233',
      status: 'collected',
      pickupPoint: 'Fleurs & Co, 2 rue Haute',
      updatedAt: hoursAgo(98),
    },
  ];
}
