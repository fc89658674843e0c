import type { JSX } from 'react';

import { methodLabels } from '@consign/domain/sales/methods';
import type { SalesFilter } from '@consign/domain/sales/requests';
import { listSellers } from '@consign/domain/sales/routes';

import { useApi } from '@app/api/hooks';
import { Chips } from '@app/components/Chips/Chips';
import { FilterChip } from '@app/components/Chips/FilterChip';
import { optionsOf } from '@app/components/Picker/option';

import { saleStatusLabels } from '../wording';

import { PeriodChip } from './PeriodChip';

interface Props {
  filter: SalesFilter;
  today: string;
  onChange: (change: SalesFilter) => void;
}

export function SalesFilters({ filter, today, onChange }: Props): JSX.Element {
  const sellers = useApi(listSellers).data?.sellers ?? [];
  const staff = sellers.map(({ id, name }) => ({ value: id, label: name }));
  if (filter.userId && !staff.some(({ value }) => value === filter.userId)) {
    staff.push({ value: filter.userId, label: 'One person' });
  }
  return (
    <Chips>
      <PeriodChip period={filter} today={today} onChange={onChange} />
      <FilterChip
        label="Method"
        options={optionsOf(methodLabels)}
        value={filter.method}
        onChange={method => onChange({ method })}
      />
      <FilterChip
        label="Status"
        options={optionsOf(saleStatusLabels)}
        value={filter.status}
        onChange={status => onChange({ status })}
      />
      <FilterChip
        label="Staff"
        options={staff}
        value={filter.userId}
        onChange={userId => onChange({ userId })}
      />
    </Chips>
  );
}
