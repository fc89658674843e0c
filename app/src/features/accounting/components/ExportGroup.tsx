import { type JSX, useState } from 'react';

import { useMutation } from '@tanstack/react-query';

import { formatPeriod } from '@consign/domain/accounting/period';
import { exportAccounts } from '@consign/domain/accounting/routes';

import { call } from '@app/api/client';
import { Group } from '@app/components/Group/Group';
import { optionsOf } from '@app/components/Picker/option';
import { PickerRow } from '@app/components/Picker/PickerRow';
import { Row } from '@app/components/Row/Row';
import { toastError } from '@app/components/Toast/toast';
import { saveFile } from '@app/device/files';
import { useShop } from '@app/features/session/hooks/useSession';
import { languageNames } from '@app/features/settings/names';
import { i18n } from '@app/language/i18n';

export function ExportGroup({ period }: { period: string }): JSX.Element {
  const [language, setLanguage] = useState(useShop().language);
  const download = useMutation({
    mutationFn: () =>
      call(
        exportAccounts,
        { query: { period, language } },
        { timeoutMs: 180_000 },
      ).then(saveFile),
    onError: error => toastError(error),
  });
  return (
    <Group
      caption={i18n.t('Accountant’s file')}
      footer={i18n.t(
        'One zip: sales, payments, refunds, purchases, stock value, consignor ledger, payouts, cash, closes, VAT, cards, the journal and your notes.',
      )}
    >
      <PickerRow
        label={i18n.t('Spreadsheet language')}
        options={optionsOf(languageNames)}
        value={language}
        onChange={next => next && setLanguage(next)}
      />
      <Row
        label={i18n.t('Export {period}', {
          period: formatPeriod(i18n, period),
        })}
        tone="tint"
        busy={download.isPending}
        onPress={() => download.mutate()}
      />
    </Group>
  );
}
