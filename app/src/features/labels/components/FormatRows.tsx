import type { JSX } from 'react';

import {
  type LabelFormat,
  type LabelFormatId,
  labelFormats,
} from '@consign/documents/labels/formats';

import { NumberRow } from '@app/components/Input/NumberRow';
import { PickerRow } from '@app/components/Picker/PickerRow';
import { i18n } from '@app/language/i18n';

import type { LabelPrinting } from '../hooks/usePrintLabels';

function formatName({ width, height, sheet }: LabelFormat) {
  const size = { width: i18n.number(width), height: i18n.number(height) };
  return sheet
    ? i18n.t('A4 sheet of {count}, {width} × {height} mm', {
        width: size.width,
        height: size.height,
        count: sheet.columns * sheet.rows,
      })
    : i18n.t('Roll, {width} × {height} mm', size);
}

const formats = () =>
  (Object.keys(labelFormats) as LabelFormatId[]).map(value => ({
    value,
    label: formatName(labelFormats[value]),
  }));

export function FormatRows({
  printing,
}: {
  printing: LabelPrinting;
}): JSX.Element {
  return (
    <>
      <PickerRow
        label={i18n.t('Format')}
        options={formats()}
        value={printing.format}
        onChange={format => format && printing.setFormat(format)}
      />
      {printing.isSheet && (
        <NumberRow
          unit="count"
          label={i18n.t('Labels already used on the sheet')}
          placeholder="0"
          value={printing.used}
          onChange={printing.setUsed}
          error={printing.usedError}
        />
      )}
    </>
  );
}
