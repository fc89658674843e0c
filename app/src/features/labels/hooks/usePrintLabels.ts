import { useState } from 'react';

import {
  type LabelFormat,
  type LabelFormatId,
  labelFormats,
} from '@consign/documents/labels/formats';
import { freshLabel } from '@consign/domain/items/label';
import type { Item } from '@consign/domain/items/schemas';

import { confirm } from '@app/components/Dialog/dialogs';
import { localDb } from '@app/db/current';
import { saveItems } from '@app/db/writes';
import { printPdf } from '@app/device/print';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { labelItems } from '../label-items';
import { formatChosen } from '../slice';

export interface LabelPrinting {
  format: LabelFormatId;
  setFormat: (format: LabelFormatId) => void;
  isSheet: boolean;
  /** How many labels of the first sheet are used already. */
  used: number | null;
  setUsed: (used: number | null) => void;
  usedError?: string;
  /** True if the labels came out. */
  print: (items: readonly Item[]) => Promise<boolean>;
}

/** No system tells whether its print dialog was cancelled, or the paper jammed. */
const askIfPrinted = (count: number) =>
  confirm({
    title: i18n.t(
      '{count, plural, one {Did the label print?} other {Did the # labels print?}}',
      { count },
    ),
    message: i18n.t('Until you say yes, a label stays on the list to print.'),
    confirmLabel: i18n.t('Yes, printed'),
    cancelLabel: i18n.t('Not printed'),
  });

export function usePrintLabels(): LabelPrinting {
  const shop = useShop();
  const dispatch = useAppDispatch();
  const format = useAppSelector(state => state.labels.format);
  const [used, setUsed] = useState<number | null>(null);
  const { sheet }: LabelFormat = labelFormats[format];
  const places = sheet ? sheet.columns * sheet.rows : 0;
  const skip = sheet ? (used ?? 0) : 0;
  const usedError =
    !sheet || skip < places
      ? undefined
      : i18n.t('Enter 0 to {most} used labels', { most: places - 1 });

  async function print(items: readonly Item[]) {
    if (usedError) throw new Error(usedError);
    const { labelsPdf } = await import('@consign/documents/labels/pdf');
    const labels = await labelItems(await localDb(), items, shop.timeZone);
    const bytes = await labelsPdf(labels, { format, shop, skip });
    await printPdf({ name: 'labels.pdf', bytes });
    if (!(await askIfPrinted(items.length))) return false;
    await saveItems(items.map(item => ({ id: item.id, ...freshLabel(item) })));
    setUsed(null);
    return true;
  }
  return {
    format,
    setFormat: chosen => dispatch(formatChosen(chosen)),
    isSheet: Boolean(sheet),
    used,
    setUsed,
    usedError,
    print,
  };
}
