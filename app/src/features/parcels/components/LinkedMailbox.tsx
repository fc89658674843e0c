import { Linking } from 'react-native';
import type { JSX } from 'react';

import { refreshMailbox, unlinkMailbox } from '@consign/domain/parcels/routes';
import {
  type Mailbox,
  type MailboxState,
  providerNames,
} from '@consign/domain/parcels/schemas';
import { formatInstant } from '@consign/domain/time/format';

import { useApiMutation } from '@app/api/hooks';
import { Button } from '@app/components/Button/Button';
import { confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { Text } from '@app/components/Text/Text';
import { toastError } from '@app/components/Toast/toast';
import { useSession } from '@app/features/session/hooks/useSession';
import { go } from '@app/navigation/navigate';

const stateNames: Record<MailboxState, string> = {
  checking: 'Checking…',
  waiting: 'Waiting for sign-in',
  linked: 'Linked',
  unreachable: 'Not answering',
  refused: 'To link again',
};

export function LinkedMailbox({ mailbox }: { mailbox: Mailbox }): JSX.Element {
  const { shop, isOwner } = useSession();
  const unlinking = useApiMutation(unlinkMailbox);
  const refresh = useApiMutation(refreshMailbox, { refreshOnly: true });
  const { signIn, state, readAt } = mailbox;

  async function unlink() {
    const message =
      'Its secret is erased from the server. Parcels already read stay.';
    if (
      await confirm({
        title: 'Unlink this mailbox?',
        message,
        confirmLabel: 'Unlink',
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
          footer="This screen moves on by itself once you have signed in."
        >
          <Text centered>Type this code at {signIn.url}</Text>
          <Text centered selectable variant="largeTitle">
            {signIn.userCode}
          </Text>
          <Button
            kind="primary"
            icon="open"
            label="Open Microsoft’s page"
            onPress={() => Linking.openURL(signIn.url).catch(toastError)}
          />
        </Group>
      )}
      <Group footer="It is read every 10 minutes. Nothing in it is changed, or marked as read.">
        <Row
          icon="mailbox"
          iconColor="blue"
          label={providerNames[mailbox.provider]}
          detail={mailbox.address}
          value={stateNames[state]}
          valueTone={state === 'linked' ? 'success' : undefined}
        />
        {readAt && (
          <Row label="Last read" value={formatInstant(readAt, shop.timeZone)} />
        )}
        {state === 'unreachable' && (
          <Row
            tone="tint"
            label="Try again"
            onPress={() => refresh.mutateAsync({}).catch(toastError)}
          />
        )}
        {readAt && <Row label="My parcels" onPress={() => go('Parcels')} />}
      </Group>
      {isOwner && (
        <Group>
          <Row
            tone="danger"
            label="Unlink mailbox"
            busy={unlinking.isPending}
            onPress={unlink}
          />
        </Group>
      )}
    </>
  );
}
