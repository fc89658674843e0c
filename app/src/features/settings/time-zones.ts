import type { Option } from '@app/components/Picker/option';

/** For Hermes, which cannot list its zones: those of the places that use the euro. */
const euroZones = [
  ...'Amsterdam Andorra Athens Berlin Bratislava Brussels Dublin Helsinki Lisbon Ljubljana Luxembourg Madrid Malta Monaco Paris Riga Rome Sofia Tallinn Vienna Vilnius Zagreb'
    .split(' ')
    .map(city => `Europe/${city}`),
  'America/Cayenne',
  'America/Guadeloupe',
  'America/Martinique',
  'Asia/Nicosia',
  'Atlantic/Azores',
  'Atlantic/Canary',
  'Indian/Mayotte',
  'Indian/Reunion',
];

export function timeZoneOptions(current: string): Option[] {
  const known = Intl.supportedValuesOf?.('timeZone') ?? euroZones;
  return [...new Set([current, ...known])].map(value => ({
    value,
    label: value.replace(/_/g, ' '),
  }));
}
