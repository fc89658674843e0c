import { type JSX, useState } from 'react';
import { useStore } from 'react-redux';

import { badInput } from '@consign/domain/api/refusal';
import { policeRegisterReasons } from '@consign/domain/police-register/reasons';
import type { DayRange } from '@consign/domain/time/shop-time';

import { isOnline } from '@app/api/online';
import { DaysPopup } from '@app/components/DaysPopup/DaysPopup';
import { confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { localDb } from '@app/db/current';
import { syncNow } from '@app/db/writes';
import { saveFile } from '@app/device/files';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import type { RootState } from '@app/store/store';

import {
  type ExportFormat,
  exportRegister,
  staleNotice,
} from '../export-register';

export function ExportPopup({ onClose }: { onClose: () => void }): JSX.Element {
  const shop = useShop();
  const store = useStore<RootState>();
  const [format, setFormat] = useState<ExportFormat>('pdf');

  async function save(days: Partial<DayRange>) {
    const before = store.getState().sync.syncedAt;
    if (isOnline()) await syncNow();
    const { filled, syncedAt } = store.getState().sync;
    if (!filled || !syncedAt)
      throw badInput(policeRegisterReasons.notAllReceived());
    const staleSince = syncedAt === before ? syncedAt : null;
    if (staleSince) {
      const sure = await confirm({
        title: i18n.t('This export may be incomplete'),
        message: staleNotice(i18n, staleSince, shop.timeZone),
        confirmLabel: i18n.t('Export anyway'),
      });
      if (!sure) return;
    }
    await saveFile(
      await exportRegister(await localDb(), shop, { days, format, staleSince }),
    );
  }
  return (
    <DaysPopup
      title={i18n.t('Export register')}
      saveLabel={i18n.t('Export')}
      onSave={save}
      onClose={onClose}
    >
      <Group caption={i18n.t('Format')}>
        <Row
          label={i18n.t('PDF')}
          detail={i18n.t('To print or show')}
          checked={format === 'pdf'}
          onPress={() => setFormat('pdf')}
        />
        <Row
          label={i18n.t('CSV')}
          detail={i18n.t('For a spreadsheet')}
          checked={format === 'csv'}
          onPress={() => setFormat('csv')}
        />
      </Group>
    </DaysPopup>
  );
}
