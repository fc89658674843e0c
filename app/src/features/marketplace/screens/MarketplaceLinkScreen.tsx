import type { JSX } from 'react';

import {
  getMarketplace,
  linkMarketplace,
} from '@consign/domain/marketplace/routes';

import { useApi, useApiMutation } from '@app/api/hooks';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { toastError } from '@app/components/Toast/toast';
import { useSession } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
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
          title: i18n.t('No marketplace to link yet'),
          message: i18n.t(
            'You can add what you buy online by hand, with its invoice, and check it into stock when it arrives.',
          ),
          action: {
            label: i18n.t('Open To receive'),
            onPress: () => go('ToReceive'),
          },
        }}
      >
        {({ name, linked, syncedAt }) => (
          <Group
            footer={
              isOwner
                ? i18n.t(
                    'While it is linked, your orders show in To receive and sellers’ messages in Messages.',
                  )
                : i18n.t('Only the owner can link or unlink it.')
            }
          >
            <Row
              icon="marketplace"
              iconColor="purple"
              label={name}
              value={
                linked
                  ? i18n.t({ id: 'Linked (marketplace)', message: 'Linked' })
                  : i18n.t({
                      id: 'Not linked (marketplace)',
                      message: 'Not linked',
                    })
              }
              valueTone={linked ? 'success' : undefined}
            />
            {syncedAt && (
              <Row
                label={i18n.t('Last fetched')}
                value={i18n.instant(syncedAt, shop.timeZone)}
              />
            )}
            {isOwner && (
              <Row
                tone={linked ? 'danger' : 'tint'}
                label={linked ? i18n.t('Unlink') : i18n.t('Link marketplace')}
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
