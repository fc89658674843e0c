import type { JSX } from 'react';

import { linkOf } from '@consign/card-methods/methods/shared';
import { isNeeded } from '@consign/card-methods/stage';
import { isTyped, linkRules } from '@consign/domain/card-devices/links';

import { Button } from '@app/components/Button/Button';
import { ButtonRow } from '@app/components/Button/ButtonRow';
import { KeyButton } from '@app/components/Button/KeyButton';
import { keys } from '@app/device/function-keys';
import { i18n } from '@app/language/i18n';

import type { SaleActions } from '../hooks/useSaleActions';
import type { Situation } from '../situation';

import { KeyedButtons } from './KeyedButtons';

interface Props {
  situation: Situation;
  actions: SaleActions;
}

/** What the cashier can do while a card device may still answer. */
export function LiveButtons({ situation, actions }: Props): JSX.Element {
  const { sale, stage, attempt, stopping } = situation;
  const { transfer } = stage;
  const button = (
    label: string,
    onPress: () => unknown,
    kind: 'secondary' | 'plain' = 'secondary',
  ) => <Button kind={kind} label={label} onPress={onPress} />;
  const serveNext = button(
    i18n.t('Serve next customer'),
    actions.serveNext,
    'plain',
  );

  const paying = transfer.kind === 'payment';
  const needed = isNeeded(sale, transfer);
  const stop = paying ? i18n.t('Not paid: stop') : i18n.t('Not refunded: stop');
  // The device may well show “accepted” for the earlier try alone.
  const accepted = needed
    ? i18n.t('It shows accepted')
    : i18n.t('It was accepted twice');
  const retry =
    needed &&
    button(
      paying
        ? i18n.t('Not paid: try again')
        : i18n.t('Not refunded: try again'),
      () => actions.retry(),
    );
  const giveUp = button(
    paying && needed ? i18n.t('Not paid: pay another way') : stop,
    () => actions.settle('cancelled'),
  );

  if (isTyped(transfer.link) && needed) {
    return <KeyedButtons situation={situation} actions={actions} />;
  }
  if (stage.name === 'unanswered' || stopping) {
    return (
      <>
        {button(accepted, () => actions.settle('paid'))}
        {retry}
        {giveUp}
        {stage.name === 'unanswered' ? (
          serveNext
        ) : (
          <ButtonRow>
            {button(
              i18n.t('Keep waiting'),
              () => actions.setStopping(false),
              'plain',
            )}
            {serveNext}
          </ButtonRow>
        )}
      </>
    );
  }
  const unsent = stage.name === 'connecting' && attempt?.deviceOffline;
  const unopened =
    stage.name === 'connecting' && linkRules[linkOf(transfer)].opensApp;
  return (
    <>
      {(unsent || unopened) && (
        <Button
          kind={unsent ? 'primary' : 'secondary'}
          label={i18n.t('Type the amount on it instead')}
          onPress={() => actions.retry(true)}
        />
      )}
      <KeyButton
        kind="secondary"
        label={i18n.t('Cancel')}
        shortcut={keys.next}
        onPress={() =>
          unsent ? actions.answer('cancelled') : actions.setStopping(true)
        }
      />
    </>
  );
}
