import { Linking } from 'react-native';
import type { JSX } from 'react';

import { refreshMailbox, unlinkMailbox } from '@consign/domain/parcels/routes';
import {
  type Mailbox,
  type MailboxState,
  providerNames,
} from '@consign/domain/parcels/schemas';

import { useApiMutation } from '@app/api/hooks';
import { Button } from '@app/components/Button/Button';
import { confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { Text } from '@app/components/Text/Text';
import { toastError } from '@app/components/Toast/toast';
import { useSession } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

const stateNames = (): Record<MailboxState, string> => ({
  checking: i18n.t('Checking…'),
  waiting: i18n.t('Waiting for sign-in'),
  linked: i18n.t('Linked'),
  unreachable: i18n.t('Not answering'),
  refused: i18n.t('To link again'),
});

export function LinkedMailbox({ mailbox }: { mailbox: Mailbox }): JSX.Element {
  const { shop, isOwner } = useSession();
  const unlinking = useApiMutation(unlinkMailbox);
  const refresh = useApiMutation(refreshMailbox, { refreshOnly: true });
  const { signIn, state, readAt } = mailbox;

  async function unlink() {
    const message = i18n.t(
      'Its secret is erased from the server. Parcels already read stay.',
    );
    if (
      await confirm({
        title: i18n.t('Unlink this mailbox?'),
        message,
        confirmLabel: i18n.t('Unlink'),
        destructive: true,
      })
    ) {
      await unlinking.mutateAsync({}).catch(toastError);
    }
  }

  return (
    <>
      {signIn && (
        <Group
          padded
          footer={i18n.t(
            'This screen moves on by itself once you have signed in.',
          )}
        >
          <Text centered>
            {i18n.t('Type this code at {url}', { url: signIn.url })}
          </Text>
          <Text centered selectable variant="largeTitle">
            {signIn.userCode}
          </Text>
          <Button
            kind="primary"
            icon="open"
            label={i18n.t('Open Microsoft’s page')}
            onPress={() => Linking.openURL(signIn.url).catch(toastError)}
          />
        </Group>
      )}
      <Group
        footer={i18n.t(
          'It is read every 10 minutes. Nothing in it is changed, or marked as read.',
        )}
      >
        <Row
          icon="mailbox"
          iconColor="blue"
          label={providerNames[mailbox.provider]}
          detail={mailbox.address}
          value={stateNames()[state]}
          valueTone={state === 'linked' ? 'success' : undefined}
        />
        {readAt && (
          <Row
            label={i18n.t('Last read')}
            value={i18n.instant(readAt, shop.timeZone)}
          />
        )}
        {state === 'unreachable' && (
          <Row
            tone="tint"
            label={i18n.t('Try again')}
            onPress={() => refresh.mutateAsync({}).catch(toastError)}
          />
        )}
        {readAt && (
          <Row label={i18n.t('My parcels')} onPress={() => go('Parcels')} />
        )}
      </Group>
      {isOwner && (
        <Group>
          <Row
            tone="danger"
            label={i18n.t('Unlink mailbox')}
            busy={unlinking.isPending}
            onPress={unlink}
          />
        </Group>
      )}
    </>
  );
}
