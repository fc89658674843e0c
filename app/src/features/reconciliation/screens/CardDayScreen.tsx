import type { JSX } from 'react';

import { listCardEntries } from '@consign/domain/reconciliation/routes';

import { useApi } from '@app/api/hooks';
import { LongList } from '@app/components/LongList/LongList';
import { Screen } from '@app/components/Screen/Screen';
import { i18n } from '@app/language/i18n';
import type { ScreenProps } from '@app/navigation/params';

import { EntryRow } from '../components/EntryRow';

export function CardDayScreen({ route }: ScreenProps<'CardDay'>): JSX.Element {
  const query = useApi(listCardEntries, { params: { day: route.params.day } });
  return (
    <Screen scroll={false}>
      <LongList
        data={query.data?.entries}
        query={query}
        keyOf={entry => entry.id}
        renderRow={entry => <EntryRow entry={entry} />}
        empty={{ icon: 'card', title: i18n.t('No card payments on this day') }}
      />
    </Screen>
  );
}
