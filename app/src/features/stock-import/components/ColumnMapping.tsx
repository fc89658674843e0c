import type { JSX } from 'react';

import { mappingText } from '@consign/domain/csv/mapping';
import type {
  CsvColumns,
  CsvFields,
  CsvOptions,
} from '@consign/domain/csv/schemas';

import { Group } from '@app/components/Group/Group';
import { optionsOf } from '@app/components/Picker/option';
import { PickerRow } from '@app/components/Picker/PickerRow';

const encodings = optionsOf({
  'utf-8': 'UTF-8',
  'windows-1252': 'Windows (Excel’s plain CSV)',
  'utf-16le': 'UTF-16 (Unicode text)',
});
const marks = optionsOf({ point: 'Point: 1,234.50', comma: 'Comma: 1.234,50' });

interface Props {
  fields: CsvFields<string>;
  /** As the server read them. Without them, only the file's format is offered. */
  columns?: CsvColumns;
  options: CsvOptions;
  onChange: (options: CsvOptions) => void;
}

/** Lets the user correct how a CSV file is read. */
export function ColumnMapping({
  fields,
  columns,
  options,
  onChange,
}: Props): JSX.Element {
  const choices = columns?.headings.map((heading, index) => ({
    value: String(index),
    label: heading || `Column ${index + 1}`,
    detail: columns.samples[index],
  }));
  const choose = (name: string, column: string | null) =>
    onChange({
      ...options,
      mapping: mappingText({
        ...columns?.mapping,
        [name]: column === null ? null : Number(column),
      }),
    });
  return (
    <>
      {columns && choices && (
        <Group
          caption="Columns"
          footer="Guessed from the headings. Tap one to change it."
        >
          {Object.entries(fields).map(([name, field]) => {
            const column = columns.mapping[name] ?? null;
            return (
              <PickerRow
                key={name}
                label={field.label}
                options={choices}
                noneLabel="No column"
                value={column === null ? null : String(column)}
                error={
                  field.required && column === null
                    ? 'Choose its column'
                    : undefined
                }
                onChange={picked => choose(name, picked)}
              />
            );
          })}
        </Group>
      )}
      <Group caption="File format">
        <PickerRow
          label="Encoding"
          options={encodings}
          value={options.encoding ?? 'utf-8'}
          onChange={encoding =>
            onChange({ ...options, encoding: encoding ?? undefined })
          }
        />
        <PickerRow
          label="Decimal mark"
          options={marks}
          noneLabel="As the file shows"
          value={options.decimalMark ?? null}
          onChange={mark =>
            onChange({ ...options, decimalMark: mark ?? undefined })
          }
        />
      </Group>
    </>
  );
}
