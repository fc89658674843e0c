import { type JSX, useState } from 'react';

import { filterDays } from '@consign/domain/sales/filter';
import type { SalesFilter } from '@consign/domain/sales/requests';
import { formatDay, formatNearDay } from '@consign/domain/time/format';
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

type Period = Pick<SalesFilter, 'day' | 'from' | 'to'>;

interface Props {
  period: Period;
  today: string;
  onChange: (period: Period) => void;
}

function presets(today: string): [string, Period][] {
  const month = today.slice(0, 7);
  return [
    ['All dates', {}],
    ['Today', { day: 'today' }],
    ['Yesterday', { day: 'yesterday' }],
    ['Last 7 days', { from: addDays(today, -6), to: today }],
    ['This month', monthDays(month)],
    ['Last month', monthDays(addMonths(month, -1))],
  ];
}

function rangeLabel({ from, to }: Partial<DayRange>, today: string) {
  if (from && from === to) return formatNearDay(from, today);
  if (from && to) return `${formatDay(from)} to ${formatDay(to)}`;
  return from ? `From ${formatDay(from)}` : `Until ${formatDay(to ?? today)}`;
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
          title="Dates"
          saveLabel="Show"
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
          <Group caption="Other dates">
            <DateRow
              label="From"
              value={draft.from ?? null}
              onChange={from => setDraft({ ...draft, from: from ?? undefined })}
            />
            <DateRow
              label="To"
              value={draft.to ?? null}
              error={backwards ? 'Choose a day on or after From' : undefined}
              onChange={to => setDraft({ ...draft, to: to ?? undefined })}
            />
          </Group>
        </Popup>
      )}
    </>
  );
}
