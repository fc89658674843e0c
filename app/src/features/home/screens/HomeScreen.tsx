import { useIsFocused } from '@react-navigation/native';
import type { JSX } from 'react';

import { getHome, type Home } from '@consign/domain/home/routes';
import { listUnsentReceipts } from '@consign/domain/receipts/unsent';
import { shopDay } from '@consign/domain/time/shop-time';

import { useApi } from '@app/api/hooks';
import { Block } from '@app/components/Group/Block';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { Notice } from '@app/components/Notice/Notice';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { Tile } from '@app/components/Tile/Tile';
import { UnsettledRows } from '@app/features/drawer/components/UnsettledRows';
import { useLateDeclines } from '@app/features/payment/hooks/useLateDeclines';
import { useShop } from '@app/features/session/hooks/useSession';
import { StorageBanners } from '@app/features/sync/components/StorageBanners';
import { useSyncStatus } from '@app/features/sync/hooks/useSyncStatus';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

import { choresOf, lateDeclineChore, unsentReceiptChore } from '../chores';
import { FirstSteps } from '../components/FirstSteps';
import { syncIcons } from '../sync-icons';

/** Midnight and new parcels change Home without any write to tell of them. */
const REFRESH_MS = 60_000;

function Summary({ home }: { home: Home }): JSX.Element {
  const { timeZone } = useShop();
  const enabled = useIsFocused();
  const unsent = useApi(
    listUnsentReceipts,
    {},
    { enabled, refetchInterval: REFRESH_MS },
  );
  const chores = [
    ...useLateDeclines(enabled).map(lateDeclineChore),
    ...choresOf(home, timeZone),
    ...(unsent.data?.receipts ?? []).map(unsentReceiptChore),
  ];
  // Offline, the saved figures may be another day's.
  const isToday = home.today >= shopDay(Date.now(), timeZone);
  const openSales = () => go('Sales', { day: isToday ? 'today' : home.today });
  return (
    <>
      <Block row>
        <Tile
          icon="euro"
          tone="success"
          value={i18n.money(home.total)}
          label={
            isToday
              ? i18n.t('Sales today')
              : i18n.t('Sales, {day}', { day: i18n.day(home.today) })
          }
          onPress={openSales}
        />
        <Tile
          icon="sales"
          value={String(home.count)}
          label={i18n.t('Number of sales')}
          onPress={openSales}
        />
      </Block>
      <Group caption={i18n.t('To do')}>
        <UnsettledRows unsettled={home.unsettled} />
        {chores.map(({ id, ...row }) => (
          <Row key={id} {...row} />
        ))}
        {home.unsettled.length + chores.length === 0 && (
          <Notice message={i18n.t('Nothing to do right now.')} />
        )}
      </Group>
    </>
  );
}

export function HomeScreen(): JSX.Element {
  const sync = useSyncStatus();
  // Hidden behind the till, Home would be read again after every sale.
  const enabled = useIsFocused();
  const query = useApi(
    getHome,
    {},
    { enabled, keepSaved: true, refetchInterval: REFRESH_MS },
  );
  return (
    <Screen
      actions={[
        {
          ...syncIcons[sync.kind],
          label: i18n.t('Sync: {state}', { state: sync.word }),
          onPress: () => go('Sync'),
        },
      ]}
    >
      <StorageBanners />
      <Loaded query={query}>{home => <Summary home={home} />}</Loaded>
      <FirstSteps />
    </Screen>
  );
}
