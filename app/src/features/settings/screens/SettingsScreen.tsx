import type { JSX } from 'react';

import { vatSchemeNames } from '@consign/domain/items/names';
import { planNames } from '@consign/domain/plans/names';
import { VERSION } from '@consign/domain/version';

import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { useSession } from '@app/features/session/hooks/useSession';
import { useSyncStatus } from '@app/features/sync/hooks/useSyncStatus';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

import { AccountGroups } from '../components/AccountGroups';
import { PracticeRow } from '../components/PracticeRow';

export function SettingsScreen(): JSX.Element {
  const { shop, isOwner } = useSession();
  const sync = useSyncStatus();
  const forOwner = (name: 'ShopDetails' | 'MoneyRules') =>
    isOwner ? () => go(name) : undefined;

  return (
    <Screen>
      <Group
        caption={i18n.t('Shop')}
        footer={
          isOwner ? undefined : i18n.t('Only the owner can change these.')
        }
      >
        <Row
          label={i18n.t('Shop details')}
          value={shop.name}
          icon="shop"
          iconColor="teal"
          onPress={forOwner('ShopDetails')}
        />
        <Row
          label={i18n.t('VAT and payouts')}
          value={vatSchemeNames(i18n)[shop.vatMode]}
          icon="vat"
          iconColor="teal"
          onPress={forOwner('MoneyRules')}
        />
        {isOwner && (
          <Row
            label={i18n.t('Users')}
            icon="users"
            iconColor="green"
            onPress={() => go('Users')}
          />
        )}
        <Row
          label={i18n.t('Plan')}
          value={planNames(i18n)[shop.effectivePlan]}
          icon="plan"
          iconColor="orange"
          onPress={() => go('Plan')}
        />
      </Group>

      <Group caption={i18n.t('Devices and links')}>
        <Row
          label={i18n.t('Card devices')}
          icon="card"
          iconColor="blue"
          onPress={() => go('CardDevices')}
        />
        <Row
          label={i18n.t('Printer')}
          icon="printer"
          iconColor="blue"
          onPress={() => go('Printer')}
        />
        <Row
          label={i18n.t('Marketplace')}
          icon="marketplace"
          iconColor="purple"
          onPress={() => go('MarketplaceLink')}
        />
        <Row
          label={i18n.t('Mailbox')}
          icon="mailbox"
          iconColor="purple"
          onPress={() => go('MailboxLink')}
        />
        <Row
          label={i18n.t('Sync')}
          value={sync.word}
          icon="syncing"
          iconColor="grey"
          onPress={() => go('Sync')}
        />
        {isOwner && !shop.practice && (
          <Row
            label={i18n.t('Server and backups')}
            icon="server"
            iconColor="grey"
            onPress={() => go('Server')}
          />
        )}
      </Group>

      <Group caption={i18n.t('Help')}>
        <Row
          label={i18n.t('Support')}
          icon="support"
          iconColor="blue"
          onPress={() => go('Support')}
        />
        {!shop.practice && <PracticeRow />}
        <Row
          label={i18n.t('Version')}
          value={VERSION}
          icon="info"
          iconColor="grey"
        />
      </Group>

      <AccountGroups />
    </Screen>
  );
}
