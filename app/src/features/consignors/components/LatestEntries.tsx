import type { JSX } from 'react';

import { listLedgerEntries } from '@consign/domain/consignors/routes';

import { useApi } from '@app/api/hooks';
import { Group } from '@app/components/Group/Group';
import { pendingNotice } from '@app/components/Loaded/Loaded';
import { Notice } from '@app/components/Notice/Notice';
import { Row } from '@app/components/Row/Row';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

import { EntryRow } from './EntryRow';

export function LatestEntries({ id }: { id: string }): JSX.Element {
  const query = useApi(listLedgerEntries, {
    params: { id },
    query: { limit: 5 },
  });
  const { data } = query;
  return (
    <Group caption={i18n.t('Sold and owed')}>
      {!data && <Notice {...pendingNotice(query)} />}
      {data?.entries.length === 0 && (
        <Notice message={i18n.t('Nothing has sold yet.')} />
      )}
      {data?.entries.map(entry => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
      {data?.more && (
        <Row
          label={i18n.t('Show the whole ledger')}
          tone="tint"
          onPress={() => go('Ledger', { id })}
        />
      )}
    </Group>
  );
}
