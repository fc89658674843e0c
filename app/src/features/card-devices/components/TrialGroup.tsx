import { type JSX, useState } from 'react';

import { useMutation } from '@tanstack/react-query';

import {
  fixedCallback,
  handOffLink,
  TRIAL_AMOUNT,
  usesBlank,
} from '@consign/domain/card-devices/hand-off';
import type { CallbackResult } from '@consign/domain/card-devices/hand-off-answer';
import { startHandOffTrial } from '@consign/domain/card-devices/routes';
import type { CardDevice } from '@consign/domain/card-devices/schemas';
import { lacksPaidValue } from '@consign/domain/card-devices/setup-line';

import { errorMessage } from '@app/api/errors';
import { useApiMutation } from '@app/api/hooks';
import { newId } from '@app/api/ids';
import { Banner } from '@app/components/Banner/Banner';
import { confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { toast, toastError } from '@app/components/Toast/toast';
import { passText, passVerb } from '@app/device/pass-text';
import { paymentApp } from '@app/device/payment-app';
import { i18n } from '@app/language/i18n';

import { obstacleHere } from '../till-device';

function Answer({ status, fields, reference }: CallbackResult): JSX.Element {
  const amount = i18n.money(TRIAL_AMOUNT);
  const reading = {
    paid: {
      value: i18n.t('Paid'),
      tone: 'success',
      advice: i18n.t(
        'If the app also shows it as paid, all is well. Refund the {amount} there.',
        { amount },
      ),
    },
    declined: {
      value: i18n.t('Declined'),
      tone: 'warning',
      advice: i18n.t(
        'If the app also shows it as not paid, that was read right. Its answer, below, says whether the card or the set-up is at fault.',
      ),
    },
    unknown: {
      value: i18n.t('Unclear'),
      tone: 'warning',
      advice: i18n.t(
        'The till would ask the cashier to look at the app. Check your key and the set-up line.',
      ),
    },
  } as const;
  const { value, tone, advice } = reading[status];
  return (
    <>
      <Group caption={i18n.t('How the till reads it')} footer={advice}>
        <Row label={i18n.t('Result')} value={value} valueTone={tone} />
        {reference ? (
          <Row label={i18n.t('Reference')} value={reference} />
        ) : null}
      </Group>
      <Group caption={i18n.t('What the app answered')}>
        {fields.map((field, place) => (
          <Row key={place} label={field.name} value={field.value} />
        ))}
        {fields.length === 0 && <Row label={i18n.t('It gave no details')} />}
      </Group>
    </>
  );
}

function AddressToRegister(): JSX.Element {
  const address = fixedCallback(paymentApp.server());
  async function pass() {
    await passText(address);
    if (passVerb === 'Copy') toast(i18n.t('Address copied'));
  }
  return (
    <Group
      footer={i18n.t(
        'Your provider answers only to this address. Enter it in your account with them first.',
      )}
    >
      <Row
        label={i18n.t('Callback address')}
        detail={address}
        tone="tint"
        icon={passVerb === 'Copy' ? 'copy' : 'share'}
        onPress={() => pass().catch(toastError)}
      />
    </Group>
  );
}

/** For the owner: a small payment that is no sale, and what came of it. */
export function TrialGroup({ device }: { device: CardDevice }): JSX.Element {
  const { id, name, handOff, trial } = device;
  const { platform, till } = paymentApp;
  const template = platform && !obstacleHere(device) && handOff[platform];
  const templates = Object.values(handOff);
  const amount = i18n.money(TRIAL_AMOUNT);
  const start = useApiMutation(startHandOffTrial);
  const [opened, setOpened] = useState(false);

  const attempt = useMutation({
    async mutationFn() {
      if (!template) return;
      const sure = await confirm({
        title: i18n.t('Charge {amount} to your own card?', { amount }),
        message: i18n.t(
          'This is a real payment, but no sale. Refund it in the app afterwards.',
        ),
        confirmLabel: i18n.t('Open the app'),
      });
      if (!sure) return;
      const body = { platform, till };
      const { token } = await start.mutateAsync({ params: { id }, body });
      const link = handOffLink(template, {
        amount: TRIAL_AMOUNT,
        paymentId: newId(),
        server: paymentApp.server(),
        token,
        till,
      });
      setOpened(false);
      paymentApp.open(link).then(
        () => setOpened(true),
        () => {},
      );
    },
  });

  const silence =
    opened || !start.isSuccess
      ? i18n.t(
          '{name} has not answered. Look in it to see whether the card was charged.',
          { name },
        )
      : i18n.t(
          'If {name} does not open, check that it is installed on this phone.',
          { name },
        );
  return (
    <>
      {templates.some(lacksPaidValue) && (
        <Banner
          message={i18n.t(
            'Its set-up names no value for “paid”, so the cashier must confirm every payment. Tap Edit, and paste a new line from the guide.',
          )}
        />
      )}
      {templates.some(({ link }) => usesBlank(link, 'fixedCallback')) && (
        <AddressToRegister />
      )}
      <Group
        footer={
          template
            ? i18n.t('Charges {amount}, then shows what the app answered.', {
                amount,
              })
            : i18n.t(
                'Open this screen on a phone that can use this payment app.',
              )
        }
      >
        <Row
          label={i18n.t('Try it')}
          tone="tint"
          disabled={!template}
          busy={attempt.isPending}
          onPress={() => attempt.mutate()}
        />
      </Group>
      {attempt.isError && (
        <Banner tone="danger" message={errorMessage(attempt.error)} />
      )}
      {trial?.result && <Answer {...trial.result} />}
      {trial && !trial.result && <Banner tone="tint" message={silence} />}
    </>
  );
}
