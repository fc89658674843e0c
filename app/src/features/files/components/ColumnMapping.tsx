import type { JSX } from 'react';

import { mappingText } from '@consign/domain/csv/mapping';
import type {
  CsvColumns,
  CsvFields,
  CsvOptions,
} from '@consign/domain/csv/schemas';
import { explain } from '@consign/domain/language/reason';

import { Group } from '@app/components/Group/Group';
import { PickerRow } from '@app/components/Picker/PickerRow';
import { Fold } from '@app/components/Row/Fold';
import { Row } from '@app/components/Row/Row';
import { i18n } from '@app/language/i18n';

interface Props {
  fields: CsvFields<string>;
  columns: CsvColumns;
  options: CsvOptions;
  onChange: (options: CsvOptions) => void;
}

/** Shows which column was taken for what, and lets the user correct it. */
export function ColumnMapping({
  fields,
  columns: { headings, samples, mapping, unread },
  options,
  onChange,
}: Props): JSX.Element {
  const choices = headings.map((heading, index) => ({
    value: String(index),
    label: heading || i18n.t('Column {number}', { number: index + 1 }),
    detail: samples[index],
  }));

  function choose(name: string, picked: string | null) {
    const column = picked === null ? null : Number(picked);
    const others = Object.entries(mapping).map(([other, at]) => [
      other,
      at === column ? null : at,
    ]);
    const chosen = { ...Object.fromEntries(others), [name]: column };
    onChange({ ...options, mapping: mappingText(chosen) });
  }

  const neededFirst = Object.entries(fields).sort(
    ([, a], [, b]) => Number(b.required ?? false) - Number(a.required ?? false),
  );
  const rows = neededFirst.map(([name, { label, required }]) => {
    const column = mapping[name] ?? null;
    const row = (
      <PickerRow
        key={name}
        label={explain(i18n, label)}
        options={choices}
        noneLabel={i18n.t('No column')}
        value={column === null ? null : String(column)}
        error={
          required && column === null ? i18n.t('Choose its column') : undefined
        }
        onChange={picked => choose(name, picked)}
      />
    );
    return { row, isShown: required || column !== null };
  });
  return (
    <Group
      caption={i18n.t('Columns')}
      footer={i18n.t('Guessed from the headings. Tap one to change it.')}
    >
      {rows.filter(({ isShown }) => isShown).map(({ row }) => row)}
      {unread.length > 0 && (
        <Row
          label={i18n.t(
            '{count, plural, one {# column is not read} other {# columns are not read}}',
            { count: unread.length },
          )}
          detail={unread.map(at => choices[at]?.label).join(', ')}
        />
      )}
      <Fold label={i18n.t('Read another column')}>
        {rows.filter(({ isShown }) => !isShown).map(({ row }) => row)}
      </Fold>
    </Group>
  );
}
