import { type JSX, useState } from 'react';

import { replyToThread } from '@consign/domain/marketplace/routes';
import { messageText } from '@consign/domain/marketplace/schemas';

import { errorMessage } from '@app/api/errors';
import { useApiMutation } from '@app/api/hooks';
import { newId } from '@app/api/ids';
import { Group } from '@app/components/Group/Group';
import { TextRow } from '@app/components/Input/TextRow';
import { Row } from '@app/components/Row/Row';
import { i18n } from '@app/language/i18n';

/** Unsent replies by conversation, so that leaving the screen loses none. */
const drafts = new Map<string, string>();

export function ReplyGroup({ threadId }: { threadId: string }): JSX.Element {
  const reply = useApiMutation(replyToThread);
  // A retry of the same text keeps its id, and so is sent once.
  const [message, setMessage] = useState(() => ({
    id: newId(),
    text: drafts.get(threadId) ?? '',
  }));

  function type(text: string) {
    drafts.set(threadId, text);
    setMessage({ id: newId(), text });
  }

  return (
    <Group>
      <TextRow
        label={i18n.t('Your reply')}
        multiline
        maxLength={messageText.maxLength ?? undefined}
        value={message.text}
        onChange={type}
        error={reply.error ? errorMessage(reply.error) : undefined}
      />
      <Row
        tone="tint"
        icon="send"
        label={i18n.t('Send')}
        busy={reply.isPending}
        disabled={!message.text.trim()}
        onPress={() =>
          reply.mutate(
            { params: { id: threadId }, body: message },
            // More may have been typed meanwhile.
            {
              onSuccess: () =>
                type(
                  drafts.get(threadId)?.replace(message.text, '').trimStart() ??
                    '',
                ),
            },
          )
        }
      />
    </Group>
  );
}
