import type { JSX } from 'react';

import {
  type LabelFormatId,
  labelFormats,
} from '@consign/documents/labels/formats';

import { NumberRow } from '@app/components/Input/NumberRow';
import { PickerRow } from '@app/components/Picker/PickerRow';

import type { LabelPrinting } from '../hooks/usePrintLabels';

const formats = (Object.keys(labelFormats) as LabelFormatId[]).map(value => ({
  value,
  label: labelFormats[value].name,
}));

export function FormatRows({
  printing,
}: {
  printing: LabelPrinting;
}): JSX.Element {
  return (
    <>
      <PickerRow
        label="Format"
        options={formats}
        value={printing.format}
        onChange={format => format && printing.setFormat(format)}
      />
      {printing.isSheet && (
        <NumberRow
          unit="count"
          label="Labels already used on the sheet"
          placeholder="0"
          value={printing.used}
          onChange={printing.setUsed}
          error={printing.usedError}
        />
      )}
    </>
  );
}
