import { type JSX, useState } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { describeMail } from '@consign/domain/mail/schemas';
import {
  listSupportMessages,
  type SupportMessage,
  writeToSupport,
} from '@consign/domain/team/routes';

import { useApi, useApiMutation } from '@app/api/hooks';
import { newId } from '@app/api/ids';
import { TextField } from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { FormPopup } from '@app/components/Modal/FormPopup';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { Text } from '@app/components/Text/Text';
import { useSession } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';

const fate = ({ mail }: SupportMessage) =>
  mail
    ? describeMail(i18n, mail)
    : i18n.t('Saved, not sent: this server has no support address set.');

function MessagePopup({ onClose }: { onClose: () => void }): JSX.Element {
  const write = useApiMutation(writeToSupport);
  const [id] = useState(newId);
  const form = useForm({
    resolver: zodResolver(writeToSupport.body),
    defaultValues: { id, text: '' },
  });
  return (
    <FormPopup
      title={i18n.t('Write to support')}
      saveLabel={i18n.t('Send')}
      form={form}
      onSubmit={body => write.mutateAsync({ body })}
      onClose={onClose}
    >
      <Group
        footer={i18n.t('Say what you did, and what you expected to happen.')}
      >
        <TextField
          control={form.control}
          name="text"
          label={i18n.t('Message')}
          multiline
          numberOfLines={6}
          autoFocus
        />
      </Group>
    </FormPopup>
  );
}

export function SupportScreen(): JSX.Element {
  const { shop, user } = useSession();
  const [writing, setWriting] = useState(false);
  const query = useApi(
    listSupportMessages,
    {},
    { refetchInterval: 3000, keepSaved: true },
  );

  return (
    <Screen>
      <Group
        footer={
          shop.practice
            ? i18n.t('A practice shop sends no e-mail.')
            : i18n.t('The answer comes by e-mail, to {email}.', {
                email: user.email,
              })
        }
      >
        <Row
          label={i18n.t('Write to support')}
          icon="send"
          tone="tint"
          onPress={() => setWriting(true)}
        />
      </Group>
      <Loaded
        query={query}
        isEmpty={({ messages }) => messages.length === 0}
        empty={{
          icon: 'support',
          message: i18n.t(
            'A question, a fault or an idea? Write to us, and your messages show here.',
          ),
        }}
      >
        {({ messages }) =>
          messages.map(message => (
            <Group
              key={message.id}
              padded
              caption={i18n.instant(message.createdAt, shop.timeZone)}
              footer={fate(message)}
            >
              <Text selectable>{message.text}</Text>
            </Group>
          ))
        }
      </Loaded>
      {writing && <MessagePopup onClose={() => setWriting(false)} />}
    </Screen>
  );
}
