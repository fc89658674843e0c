import type { JSX } from 'react';

import { methodName, paymentMethod } from '@consign/domain/sales/methods';
import type { SalesFilter } from '@consign/domain/sales/requests';
import { listSellers } from '@consign/domain/sales/routes';

import { useApi } from '@app/api/hooks';
import { Chips } from '@app/components/Chips/Chips';
import { FilterChip } from '@app/components/Chips/FilterChip';
import { optionsOf } from '@app/components/Picker/option';
import { i18n } from '@app/language/i18n';

import { saleStatusNames } from '../wording';

import { PeriodChip } from './PeriodChip';

interface Props {
  filter: SalesFilter;
  today: string;
  onChange: (change: SalesFilter) => void;
}

export function SalesFilters({ filter, today, onChange }: Props): JSX.Element {
  const sellers = useApi(listSellers).data?.sellers ?? [];
  const staff = sellers.map(({ id, name, removed }) => ({
    value: id,
    label: name,
    detail: removed ? i18n.t('No longer in the shop') : undefined,
  }));
  if (filter.userId && !staff.some(({ value }) => value === filter.userId)) {
    staff.push({
      value: filter.userId,
      label: i18n.t('One person'),
      detail: undefined,
    });
  }
  return (
    <Chips>
      <PeriodChip period={filter} today={today} onChange={onChange} />
      <FilterChip
        label={i18n.t('Method')}
        options={paymentMethod.options.map(value => ({
          value,
          label: methodName(i18n, value),
        }))}
        value={filter.method}
        onChange={method => onChange({ method })}
      />
      <FilterChip
        label={i18n.t('Status')}
        options={optionsOf(saleStatusNames())}
        value={filter.status}
        onChange={status => onChange({ status })}
      />
      <FilterChip
        label={i18n.t('Staff')}
        options={staff}
        value={filter.userId}
        onChange={userId => onChange({ userId })}
      />
      <FilterChip
        label={i18n.t('Vouchers')}
        options={optionsOf({
          gift_card: i18n.t('Gift cards'),
          deposit: i18n.t({ id: 'Deposits (on a hold)', message: 'Deposits' }),
        })}
        value={filter.sold}
        onChange={sold => onChange({ sold })}
      />
    </Chips>
  );
}
