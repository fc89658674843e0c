import { type JSX, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import { useMutation } from '@tanstack/react-query';

import { isRefusal } from '@consign/domain/api/refusal';
import { ask } from '@consign/domain/assistant/routes';
import {
  exampleQuestions,
  question as questionField,
} from '@consign/domain/assistant/schemas';

import { call } from '@app/api/client';
import { useOnline } from '@app/api/online';
import { Banner } from '@app/components/Banner/Banner';
import { IconButton } from '@app/components/Button/IconButton';
import { Group } from '@app/components/Group/Group';
import { TextRow } from '@app/components/Input/TextRow';
import { Notice } from '@app/components/Notice/Notice';
import { Row } from '@app/components/Row/Row';
import { toastError } from '@app/components/Toast/toast';
import { i18n } from '@app/language/i18n';

import { useConsent } from '../hooks/useConsent';

import { AnswerCard } from './AnswerCard';
import { Proposal } from './Proposal';

interface Props {
  /** Asked at once. */
  initialQuestion?: string;
  onOpenLink: (link: string) => void;
}

export function AskPanel({
  initialQuestion = '',
  onOpenLink,
}: Props): JSX.Element {
  const online = useOnline();
  const consent = useConsent();
  const [typed, setTyped] = useState(initialQuestion);
  const asking = useMutation({
    // An answer is not kept once the sheet has closed.
    gcTime: 0,
    async mutationFn(question: string) {
      if (!(await consent.obtain())) return null;
      return call(ask, { body: { question } });
    },
    // Consent was withdrawn on another device: the next try asks for it again.
    onError: error =>
      isRefusal(error, 'forbidden') && consent.save(false).catch(toastError),
  });

  function submit(question: string) {
    setTyped(question);
    if (online && question.trim()) asking.mutate(question);
  }
  const askInitial = useEffectEvent(() => submit(initialQuestion));
  useEffect(() => askInitial(), [initialQuestion]);

  const answer = asking.data;
  const showsExamples = !asking.isPending && !answer?.payload.understood;
  return (
    <View>
      <Group>
        <TextRow
          label={i18n.t('Your question')}
          placeholder={i18n.t('In English or French')}
          autoFocus={!initialQuestion}
          enterKeyHint="send"
          maxLength={questionField.maxLength ?? undefined}
          value={typed}
          onChange={setTyped}
          onSubmitEditing={() => submit(typed)}
          suffix={
            <IconButton
              icon="send"
              label={i18n.t('Send question')}
              disabled={!online || !typed.trim()}
              onPress={() => submit(typed)}
            />
          }
        />
      </Group>
      {!online && (
        <Banner
          icon="offline"
          message={i18n.t('The assistant needs a connection')}
        />
      )}
      {asking.isError && online && (
        <Banner
          tone="danger"
          message={i18n.t({
            id: 'Couldn’t answer, try again',
            message: "Couldn't answer, try again",
          })}
          action={{
            label: i18n.t('Try again'),
            onPress: () => submit(asking.variables),
          }}
        />
      )}
      {asking.isPending && consent.given && (
        <Group>
          <Notice loading />
        </Group>
      )}
      {answer?.proposedAction && (
        <Proposal
          key={answer.proposedAction.id}
          action={answer.proposedAction}
          note={answer.payload.note}
          onOpenLink={onOpenLink}
        />
      )}
      {answer && <AnswerCard answer={answer} onOpenLink={onOpenLink} />}
      {showsExamples && (
        <Group caption={i18n.t('Try asking')}>
          {(answer?.payload.examples ?? exampleQuestions(i18n)).map(example => (
            <Row
              key={example}
              label={example}
              disabled={!online}
              onPress={() => submit(example)}
            />
          ))}
        </Group>
      )}
      {consent.given && !asking.isPending && (
        <Group
          footer={i18n.t(
            'This withdraws your consent and erases your questions. Nothing more is sent until you allow it again.',
          )}
        >
          <Row
            tone="danger"
            label={i18n.t('Turn off the assistant')}
            disabled={!online}
            onPress={() => consent.save(false).catch(toastError)}
          />
        </Group>
      )}
    </View>
  );
}
