import { type JSX, useState } from 'react';

import { badInput } from '@consign/domain/api/refusal';
import type { DayRange } from '@consign/domain/time/shop-time';

import { DaysPopup } from '@app/components/DaysPopup/DaysPopup';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { localDb } from '@app/db/current';
import { saveFile } from '@app/device/files';
import { useShop } from '@app/features/session/hooks/useSession';
import { useAppSelector } from '@app/store/hooks';

import { type ExportFormat, exportRegister } from '../export-register';

export function ExportPopup({ onClose }: { onClose: () => void }): JSX.Element {
  const shop = useShop();
  const filled = useAppSelector(state => state.sync.filled);
  const [format, setFormat] = useState<ExportFormat>('pdf');

  async function save(days: Partial<DayRange>) {
    if (filled === false) {
      throw badInput(
        'This device has not received every line yet. Export once it has synced.',
      );
    }
    await saveFile(await exportRegister(await localDb(), shop, days, format));
  }
  return (
    <DaysPopup
      title="Export register"
      saveLabel="Export"
      onSave={save}
      onClose={onClose}
    >
      <Group caption="Format">
        <Row
          label="PDF"
          detail="To print or show"
          checked={format === 'pdf'}
          onPress={() => setFormat('pdf')}
        />
        <Row
          label="CSV"
          detail="For a spreadsheet"
          checked={format === 'csv'}
          onPress={() => setFormat('csv')}
        />
      </Group>
    </DaysPopup>
  );
}
