import type { JSX } from 'react';

import {
  getMarketplace,
  linkMarketplace,
} from '@consign/domain/marketplace/routes';
import { formatInstant } from '@consign/domain/time/format';

import { useApi, useApiMutation } from '@app/api/hooks';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { toastError } from '@app/components/Toast/toast';
import { useSession } from '@app/features/session/hooks/useSession';
import { go } from '@app/navigation/navigate';

export function MarketplaceLinkScreen(): JSX.Element {
  const { shop, isOwner } = useSession();
  const query = useApi(getMarketplace, {}, { keepSaved: true });
  const link = useApiMutation(linkMarketplace);
  return (
    <Screen>
      <Loaded
        query={query}
        isEmpty={status => !status.name}
        empty={{
          icon: 'marketplace',
          title: 'No marketplace to link yet',
          message:
            'You can add what you buy online by hand, with its invoice, and check it into stock when it arrives.',
          action: { label: 'Open To receive', onPress: () => go('ToReceive') },
        }}
      >
        {({ name, linked, syncedAt }) => (
          <Group
            footer={
              isOwner
                ? 'While it is linked, your orders show in To receive and sellers’ messages in Messages.'
                : 'Only the owner can link or unlink it.'
            }
          >
            <Row
              icon="marketplace"
              iconColor="purple"
              label={name}
              value={linked ? 'Linked' : 'Not linked'}
              valueTone={linked ? 'success' : undefined}
            />
            {syncedAt && (
              <Row
                label="Last fetched"
                value={formatInstant(syncedAt, shop.timeZone)}
              />
            )}
            {isOwner && (
              <Row
                tone={linked ? 'danger' : 'tint'}
                label={linked ? 'Unlink' : 'Link marketplace'}
                busy={link.isPending}
                onPress={() =>
                  link
                    .mutateAsync({ body: { linked: !linked } })
                    .catch(toastError)
                }
              />
            )}
          </Group>
        )}
      </Loaded>
    </Screen>
  );
}
