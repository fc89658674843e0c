import { type JSX, type ReactNode, useState } from 'react';

import { day } from '@consign/domain/api/fields';
import type { DayRange } from '@consign/domain/time/shop-time';

import { Group } from '@app/components/Group/Group';
import { DateRow } from '@app/components/Input/DateRow';
import { Popup } from '@app/components/Modal/Popup';
import { i18n } from '@app/language/i18n';

interface Props {
  title: string;
  saveLabel: string;
  days?: Partial<DayRange>;
  onSave: (days: Partial<DayRange>) => unknown;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks between which days pieces were entered. Either end may stay open. */
export function DaysPopup({
  days,
  onSave,
  children,
  ...popup
}: Props): JSX.Element {
  const [from, setFrom] = useState(days?.from ?? null);
  const [to, setTo] = useState(days?.to ?? null);
  const [tried, setTried] = useState(false);
  const problemOf = (value: string | null) =>
    value && !day.safeParse(value).success ? i18n.t('Enter a date') : undefined;
  const fromError = problemOf(from);
  const toError =
    problemOf(to) ??
    (from && to && to < from
      ? i18n.t('This is before the first day')
      : undefined);

  async function save() {
    setTried(true);
    if (fromError || toError) return;
    await onSave({ from: from ?? undefined, to: to ?? undefined });
    popup.onClose();
  }
  return (
    <Popup {...popup} onSave={save}>
      <Group
        caption={i18n.t('Entered')}
        footer={i18n.t('Leave a date empty for no limit.')}
      >
        <DateRow
          label={i18n.t('From')}
          value={from}
          onChange={setFrom}
          error={tried ? fromError : undefined}
        />
        <DateRow
          label={i18n.t('To')}
          value={to}
          onChange={setTo}
          error={tried ? toError : undefined}
        />
      </Group>
      {children}
    </Popup>
  );
}
