import { type JSX, useState } from 'react';

import { confirmAction } from '@consign/domain/assistant/routes';
import type { Answer } from '@consign/domain/assistant/schemas';

import { errorMessage } from '@app/api/errors';
import { useApiMutation } from '@app/api/hooks';
import { Banner } from '@app/components/Banner/Banner';
import { Button } from '@app/components/Button/Button';
import { ButtonRow } from '@app/components/Button/ButtonRow';
import { Group } from '@app/components/Group/Group';
import { Text } from '@app/components/Text/Text';
import { i18n } from '@app/language/i18n';

interface Props {
  action: NonNullable<Answer['proposedAction']>;
  /** What to know before confirming. */
  note?: string;
  onOpenLink: (link: string) => void;
}

/** An action that the assistant offers to carry out. */
export function Proposal({ action, note, onOpenLink }: Props): JSX.Element {
  const [dismissed, setDismissed] = useState(false);
  const {
    mutate,
    data: result,
    error,
    isPending,
  } = useApiMutation(confirmAction);

  if (result) {
    return (
      <Banner
        tone="success"
        icon="done"
        message={result.summary}
        action={{
          label: i18n.t('Open'),
          onPress: () => onOpenLink(result.screenLink),
        }}
      />
    );
  }
  if (dismissed)
    return <Banner tone="tint" icon="info" message={i18n.t('Dismissed.')} />;
  return (
    <Group padded footer={i18n.t('Nothing changes until you confirm.')}>
      <Text variant="headline">{action.summary}</Text>
      {note ? (
        <Text variant="subhead" color="secondary">
          {note}
        </Text>
      ) : null}
      {error && (
        <Text role="alert" color="danger">
          {errorMessage(error)}
        </Text>
      )}
      <ButtonRow>
        <Button
          kind="secondary"
          label={i18n.t('Dismiss')}
          disabled={isPending}
          onPress={() => setDismissed(true)}
        />
        <Button
          kind="primary"
          label={i18n.t('Confirm')}
          busy={isPending}
          onPress={() => mutate({ body: { id: action.id } })}
        />
      </ButtonRow>
    </Group>
  );
}
