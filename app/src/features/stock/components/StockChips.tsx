import { type JSX, useState } from 'react';

import { statusNames } from '@consign/domain/items/names';

import { Chip, Chips } from '@app/components/Chips/Chips';
import { FilterChip } from '@app/components/Chips/FilterChip';
import { DaysPopup } from '@app/components/DaysPopup/DaysPopup';
import { optionsOf } from '@app/components/Picker/option';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { i18n } from '@app/language/i18n';

import { useConsignorOptions } from '../hooks/useConsignorOptions';
import type { StockFilters } from '../params';
import { filteredDays, filteredStatus, usedValues } from '../stock-queries';

// Marketplace orders have their own screen until they enter stock.
const statuses = () =>
  optionsOf(statusNames(i18n)).filter(({ value }) => value !== 'to_receive');

export const NO_FILTERS: StockFilters = {
  status: undefined,
  brand: undefined,
  size: undefined,
  consignorId: undefined,
  from: undefined,
  to: undefined,
};

function datesLabel({ from, to }: StockFilters) {
  if (from && to) return `${i18n.day(from)} – ${i18n.day(to)}`;
  if (from) return i18n.t('From {day}', { day: i18n.day(from) });
  return to ? i18n.t('Until {day}', { day: i18n.day(to) }) : i18n.t('Date');
}

const useUsed = (column: 'brand' | 'size') =>
  useLocalQuery(['used-values', column], async db =>
    (await usedValues(db, column)).map(value => ({ value, label: value })),
  ).data ?? [];

interface Props {
  filters: StockFilters;
  onChange: (change: StockFilters) => void;
}

export function StockChips({ filters, onChange }: Props): JSX.Element {
  const [choosingDays, setChoosingDays] = useState(false);
  const days = filteredDays(filters);
  const lists = [
    { name: 'brand', label: i18n.t('Brand'), options: useUsed('brand') },
    { name: 'size', label: i18n.t('Size'), options: useUsed('size') },
    {
      name: 'consignorId',
      label: i18n.t('Consignor'),
      options: useConsignorOptions(),
    },
  ] as const;
  return (
    <Chips>
      {Object.values(filters).some(Boolean) && (
        <Chip
          label={i18n.t('Reset')}
          icon="close"
          onPress={() => onChange(NO_FILTERS)}
        />
      )}
      <FilterChip<string>
        label={i18n.t('Status')}
        options={statuses()}
        value={filteredStatus(filters)}
        onChange={status =>
          onChange({
            status: status === 'in_stock' ? undefined : (status ?? 'all'),
          })
        }
      />
      {lists.map(({ name, ...chip }) => (
        <FilterChip
          key={name}
          {...chip}
          value={filters[name] || undefined}
          onChange={value => onChange({ [name]: value })}
        />
      ))}
      <Chip
        label={datesLabel(days)}
        selected={Boolean(days.from || days.to)}
        icon="expand"
        onPress={() => setChoosingDays(true)}
      />
      {choosingDays && (
        <DaysPopup
          title={i18n.t('Date')}
          saveLabel={i18n.t('Show')}
          days={days}
          onSave={onChange}
          onClose={() => setChoosingDays(false)}
        />
      )}
    </Chips>
  );
}
