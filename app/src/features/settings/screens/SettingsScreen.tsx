import type { JSX } from 'react';

import { vatSchemeNames } from '@consign/domain/items/names';
import { plans } from '@consign/domain/plans/plans';

import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { useSession } from '@app/features/session/hooks/useSession';
import { useSyncStatus } from '@app/features/sync/hooks/useSyncStatus';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

import { AccountGroups } from '../components/AccountGroups';

export function SettingsScreen(): JSX.Element {
  const { shop, isOwner } = useSession();
  const sync = useSyncStatus();
  const forOwner = (name: 'ShopDetails' | 'MoneyRules') =>
    isOwner ? () => go(name) : undefined;

  return (
    <Screen>
      <Group
        caption="Shop"
        footer={isOwner ? undefined : 'Only the owner can change these.'}
      >
        <Row
          label="Shop details"
          value={shop.name}
          icon="shop"
          iconColor="teal"
          onPress={forOwner('ShopDetails')}
        />
        <Row
          label="VAT and payouts"
          value={vatSchemeNames(i18n)[shop.vatMode]}
          icon="vat"
          iconColor="teal"
          onPress={forOwner('MoneyRules')}
        />
        {isOwner && (
          <Row
            label="Users"
            icon="users"
            iconColor="green"
            onPress={() => go('Users')}
          />
        )}
        <Row
          label="Plan"
          value={plans[shop.effectivePlan].name}
          icon="plan"
          iconColor="orange"
          onPress={() => go('Plan')}
        />
      </Group>

      <Group caption="Devices and links">
        <Row
          label="Card devices"
          icon="card"
          iconColor="blue"
          onPress={() => go('CardDevices')}
        />
        <Row
          label="Printer"
          icon="printer"
          iconColor="blue"
          onPress={() => go('Printer')}
        />
        <Row
          label="Marketplace"
          icon="marketplace"
          iconColor="purple"
          onPress={() => go('MarketplaceLink')}
        />
        <Row
          label="Mailbox"
          icon="mailbox"
          iconColor="purple"
          onPress={() => go('MailboxLink')}
        />
        <Row
          label="Sync"
          value={sync.word}
          icon="syncing"
          iconColor="grey"
          onPress={() => go('Sync')}
        />
      </Group>

      <Group caption="Help">
        <Row
          label="Support"
          icon="support"
          iconColor="blue"
          onPress={() => go('Support')}
        />
      </Group>

      <AccountGroups />
    </Screen>
  );
}
