import type { JSX, ReactNode } from 'react';

import { isRefusal } from '@consign/domain/api/refusal';
import type {
  CsvColumns,
  CsvFields,
  CsvOptions,
} from '@consign/domain/csv/schemas';

import { Group } from '@app/components/Group/Group';
import { Loaded, type QueryState } from '@app/components/Loaded/Loaded';
import { Notice } from '@app/components/Notice/Notice';
import { optionsOf } from '@app/components/Picker/option';
import { PickerRow } from '@app/components/Picker/PickerRow';
import { i18n } from '@app/language/i18n';

import { ColumnMapping } from './ColumnMapping';

interface Props<Reply> {
  preview: QueryState<Reply>;
  fields: CsvFields<string>;
  options: CsvOptions;
  onChange: (options: CsvOptions) => void;
  children: (reply: Reply) => ReactNode;
}

/** What a file would bring in, with the means to correct how it is read. */
export function FilePreview<Reply extends { columns: CsvColumns }>({
  preview,
  fields,
  options,
  onChange,
  children,
}: Props<Reply>): JSX.Element {
  const columns = preview.data?.columns;
  const change = (changes: CsvOptions) => onChange({ ...options, ...changes });
  const isNotUtf8 =
    isRefusal(preview.error, 'file_encoding') && !options.encoding;
  return (
    <>
      {columns && columns.sheets.length > 1 && (
        <Group footer={i18n.t('Only one sheet is read at a time.')}>
          <PickerRow
            label={i18n.t({ id: 'Sheet (of a workbook)', message: 'Sheet' })}
            options={columns.sheets.map((label, at) => ({
              value: String(at),
              label,
            }))}
            value={String(columns.sheet)}
            onChange={at => change({ sheet: Number(at), mapping: undefined })}
          />
        </Group>
      )}
      {isNotUtf8 ? (
        <Group>
          <Notice
            icon="import"
            title={i18n.t('Was this file saved by Excel?')}
            message={i18n.t(
              'Excel’s plain CSV writes accents in its own way. Say so once, and it is remembered for this shop.',
            )}
            action={{
              label: i18n.t('Read it as Excel’s'),
              onPress: () => change({ encoding: 'windows-1252' }),
            }}
          />
        </Group>
      ) : (
        <Loaded query={preview}>{children}</Loaded>
      )}
      {columns && (
        <ColumnMapping
          fields={fields}
          columns={columns}
          options={options}
          onChange={onChange}
        />
      )}
      <Group caption={i18n.t('File format')}>
        {columns?.encoding !== null && (
          <PickerRow
            label={i18n.t('Encoding')}
            options={optionsOf({
              'utf-8': i18n.t('UTF-8'),
              'windows-1252': i18n.t('Windows (Excel’s plain CSV)'),
              'utf-16le': i18n.t('UTF-16 (Unicode text)'),
            })}
            value={options.encoding ?? columns?.encoding ?? 'utf-8'}
            onChange={encoding => change({ encoding: encoding ?? undefined })}
          />
        )}
        <PickerRow
          label={i18n.t('Decimal mark')}
          options={optionsOf({
            point: i18n.t('Point: 1,234.50'),
            comma: i18n.t('Comma: 1.234,50'),
          })}
          noneLabel={i18n.t('As the file shows')}
          value={options.decimalMark ?? null}
          onChange={mark => change({ decimalMark: mark ?? undefined })}
        />
        {('date' in fields || 'depositedOn' in fields) && (
          <PickerRow
            label={i18n.t('Order of dates')}
            options={optionsOf({
              'day-first': i18n.t('Day first: 31/01'),
              'month-first': i18n.t('Month first: 01/31'),
            })}
            noneLabel={i18n.t('As the file shows')}
            value={options.dateOrder ?? null}
            onChange={order => change({ dateOrder: order ?? undefined })}
          />
        )}
      </Group>
    </>
  );
}
