import { type JSX, useState } from 'react';

import { filterDays } from '@consign/domain/sales/filter';
import type { SalesFilter } from '@consign/domain/sales/requests';
import {
  addDays,
  addMonths,
  type DayRange,
  monthDays,
} from '@consign/domain/time/shop-time';

import { Chip } from '@app/components/Chips/Chips';
import { Group } from '@app/components/Group/Group';
import { DateRow } from '@app/components/Input/DateRow';
import { Popup } from '@app/components/Modal/Popup';
import { Row } from '@app/components/Row/Row';
import { i18n } from '@app/language/i18n';

type Period = Pick<SalesFilter, 'day' | 'from' | 'to'>;

interface Props {
  period: Period;
  today: string;
  onChange: (period: Period) => void;
}

function presets(today: string): [string, Period][] {
  const month = today.slice(0, 7);
  return [
    [i18n.t('All dates'), {}],
    [i18n.t('Today'), { day: 'today' }],
    [i18n.t('Yesterday'), { day: 'yesterday' }],
    [i18n.t('Last 7 days'), { from: addDays(today, -6), to: today }],
    [i18n.t('This month'), monthDays(month)],
    [i18n.t('Last month'), monthDays(addMonths(month, -1))],
  ];
}

function rangeLabel({ from, to }: Partial<DayRange>, today: string) {
  if (from && from === to) return i18n.nearDay(from, today);
  if (from && to)
    return i18n.t('{from} to {to}', { from: i18n.day(from), to: i18n.day(to) });
  return from
    ? i18n.t('From {day}', { day: i18n.day(from) })
    : i18n.t('Until {day}', { day: i18n.day(to ?? today) });
}

export function PeriodChip({ period, today, onChange }: Props): JSX.Element {
  const [draft, setDraft] = useState<Partial<DayRange> | null>(null);
  const days = filterDays(period, today);
  const [preset] =
    presets(today).find(([, each]) => {
      const { from, to } = filterDays(each, today);
      return from === days.from && to === days.to;
    }) ?? [];
  const backwards = Boolean(draft?.from && draft.to && draft.from > draft.to);

  function choose(chosen: Period) {
    setDraft(null);
    onChange({ day: undefined, from: undefined, to: undefined, ...chosen });
  }

  return (
    <>
      <Chip
        label={preset ?? rangeLabel(days, today)}
        selected={Boolean(days.from ?? days.to)}
        icon="expand"
        onPress={() => setDraft(days)}
      />
      {draft && (
        <Popup
          title={i18n.t('Dates')}
          saveLabel={i18n.t('Show')}
          onSave={() => !backwards && choose(draft)}
          onClose={() => setDraft(null)}
        >
          <Group>
            {presets(today).map(([label, each]) => (
              <Row
                key={label}
                label={label}
                checked={label === preset}
                onPress={() => choose(each)}
              />
            ))}
          </Group>
          <Group caption={i18n.t('Other dates')}>
            <DateRow
              label={i18n.t('From')}
              value={draft.from ?? null}
              onChange={from => setDraft({ ...draft, from: from ?? undefined })}
            />
            <DateRow
              label={i18n.t('To')}
              value={draft.to ?? null}
              error={
                backwards ? i18n.t('Choose a day on or after From') : undefined
              }
              onChange={to => setDraft({ ...draft, to: to ?? undefined })}
            />
          </Group>
        </Popup>
      )}
    </>
  );
}
