import type { JSX } from 'react';

import { testSlip } from '@consign/documents/slip/test-slip';

import { Banner } from '@app/components/Banner/Banner';
import { Group } from '@app/components/Group/Group';
import { PickerRow } from '@app/components/Picker/PickerRow';
import { Row } from '@app/components/Row/Row';
import { SwitchRow } from '@app/components/Row/SwitchRow';
import { Screen } from '@app/components/Screen/Screen';
import { toast, toastError } from '@app/components/Toast/toast';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { PrinterChoices } from '../components/PrinterChoices';
import { usePrintSlip } from '../hooks/usePrintSlip';
import type { PrinterSettings } from '../printer';
import { openDrawer } from '../printing';
import { printerChanged, tillPrinter } from '../slice';

const papers = () => [
  {
    value: '48',
    label: i18n.t('80 mm, wide'),
    detail: i18n.t('48 characters a line'),
  },
  {
    value: '42',
    label: i18n.t('80 mm'),
    detail: i18n.t('42 characters a line'),
  },
  {
    value: '32',
    label: i18n.t('58 mm'),
    detail: i18n.t('32 characters a line'),
  },
];

export function PrinterScreen(): JSX.Element {
  const shop = useShop();
  const printer = useAppSelector(tillPrinter);
  const dispatch = useAppDispatch();
  const { print, printing, problem } = usePrintSlip();
  const change = (changes: Partial<PrinterSettings>) =>
    void dispatch(printerChanged(changes));
  const direct = printer.via !== 'system';

  async function printTest() {
    if ((await print(testSlip(shop))) && direct)
      toast(i18n.t('Sent to the printer'));
  }

  return (
    <Screen>
      {shop.practice ? (
        <Banner
          tone="tint"
          message={i18n.t(
            'A practice shop prints through the system’s dialog only, and opens no drawer.',
          )}
        />
      ) : (
        <PrinterChoices printer={printer} onChange={change} />
      )}
      <Group caption={i18n.t('Receipts')}>
        <SwitchRow
          label={i18n.t('Print after every sale')}
          value={printer.printsEverySale}
          onChange={printsEverySale => change({ printsEverySale })}
        />
        {direct && (
          <>
            <SwitchRow
              label={i18n.t('Open the drawer for cash')}
              detail={i18n.t('For a drawer plugged into the printer')}
              value={printer.opensDrawer}
              onChange={opensDrawer => change({ opensDrawer })}
            />
            <PickerRow
              label={i18n.t('Paper')}
              options={papers()}
              value={String(printer.columns)}
              onChange={columns => change({ columns: Number(columns) })}
            />
          </>
        )}
      </Group>
      {problem && <Banner tone="danger" message={problem} />}
      <Group>
        <Row
          label={i18n.t('Print a test')}
          tone="tint"
          busy={printing}
          onPress={printTest}
        />
        {direct && printer.opensDrawer && (
          <Row
            label={i18n.t('Open the drawer')}
            tone="tint"
            onPress={() => openDrawer(printer).catch(toastError)}
          />
        )}
      </Group>
    </Screen>
  );
}
