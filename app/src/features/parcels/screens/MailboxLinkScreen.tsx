import type { JSX } from 'react';

import { Loaded } from '@app/components/Loaded/Loaded';
import { Screen } from '@app/components/Screen/Screen';
import { useSession } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';

import { LinkedMailbox } from '../components/LinkedMailbox';
import { MailboxForm } from '../components/MailboxForm';
import { useMailbox } from '../hooks/useMailbox';

export function MailboxLinkScreen(): JSX.Element {
  const { shop, isOwner } = useSession();
  const query = useMailbox();
  const canLink = isOwner && Boolean(query.data?.providers.length);
  const reason = shop.practice
    ? i18n.t(
        'A practice shop shows sample parcels, and never opens a real mailbox.',
      )
    : isOwner
      ? i18n.t('Linking a mailbox is turned off on this server.')
      : i18n.t('Ask the owner to link the shop’s mailbox.');
  return (
    <Screen>
      <Loaded
        query={query}
        isEmpty={({ mailbox }) => !mailbox && !canLink}
        empty={{
          icon: 'mailbox',
          title: i18n.t('No mailbox linked'),
          message: reason,
        }}
      >
        {({ mailbox, providers }) =>
          mailbox && !(mailbox.state === 'refused' && canLink) ? (
            <LinkedMailbox mailbox={mailbox} />
          ) : (
            <MailboxForm providers={providers} refused={mailbox} />
          )
        }
      </Loaded>
    </Screen>
  );
}
