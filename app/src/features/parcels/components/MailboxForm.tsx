import type { JSX } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { explain } from '@consign/domain/language/reason';
import { linkMailbox } from '@consign/domain/parcels/routes';
import {
  type Mailbox,
  mailboxLink,
  type MailboxProvider,
  providerNames,
} from '@consign/domain/parcels/schemas';

import { errorMessage } from '@app/api/errors';
import { useApiMutation } from '@app/api/hooks';
import { Banner } from '@app/components/Banner/Banner';
import { Button } from '@app/components/Button/Button';
import { ChoiceField, TextField } from '@app/components/Fields/Fields';
import { Block } from '@app/components/Group/Block';
import { Group } from '@app/components/Group/Group';
import { optionsOf } from '@app/components/Picker/option';
import { i18n } from '@app/language/i18n';

const help = () => ({
  gmail: i18n.t(
    'In your Google Account, turn on 2-Step Verification, then search for “App passwords” and create one. An app password opens the whole mailbox. We search it for carriers’ notices and keep no mail, and you can revoke it at Google at any time.',
  ),
  outlook: i18n.t(
    'You will get a code to type at Microsoft, which opens the whole mailbox to this server. We search it for carriers’ notices and keep no mail.',
  ),
});

interface Props {
  providers: MailboxProvider[];
  /** A mailbox that has to be linked again. */
  refused: Mailbox | null;
}

export function MailboxForm({ providers, refused }: Props): JSX.Element {
  const link = useApiMutation(linkMailbox);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(mailboxLink),
    defaultValues: {
      provider: refused?.provider ?? 'gmail',
      address: refused?.address ?? '',
      appPassword: '',
    },
  });
  const provider = useWatch({ control, name: 'provider' });
  const isOffered = providers.includes(provider);
  const problem = link.error
    ? errorMessage(link.error)
    : refused?.reason &&
      i18n.t('{problem} Check the details, then link it again.', {
        problem: explain(i18n, refused.reason),
      });
  return (
    <>
      {problem ? <Banner tone="danger" message={problem} /> : null}
      <Group
        footer={
          isOffered
            ? help()[provider]
            : i18n.t(
                'Outlook is not set up on this server. Ask whoever runs it to set OUTLOOK_CLIENT_ID.',
              )
        }
      >
        <ChoiceField
          control={control}
          name="provider"
          label={i18n.t('Mailbox')}
          options={optionsOf(providerNames)}
        />
        {isOffered && (
          <TextField
            control={control}
            name="address"
            label={i18n.t('E-mail address')}
            kind="email"
          />
        )}
        {provider === 'gmail' && (
          <TextField
            control={control}
            name="appPassword"
            label={i18n.t('App password')}
            kind="password"
            autoComplete="off"
          />
        )}
      </Group>
      <Block>
        <Button
          kind="primary"
          label={i18n.t('Link mailbox')}
          disabled={!isOffered}
          busy={link.isPending}
          onPress={handleSubmit(body => link.mutate({ body }))}
        />
      </Block>
    </>
  );
}
