import { type JSX, useState } from 'react';

import { Button } from '@app/components/Button/Button';
import { ButtonRow } from '@app/components/Button/ButtonRow';
import { KeyButton } from '@app/components/Button/KeyButton';
import { keys } from '@app/device/function-keys';
import { i18n } from '@app/language/i18n';

import type { SaleActions } from '../hooks/useSaleActions';
import type { Situation } from '../situation';

import { SlipPopup } from './SlipPopup';

interface Props {
  situation: Situation;
  actions: SaleActions;
}

/** The cashier reads the result off the device. The three main buttons stay put when the minute runs out. */
export function KeyedButtons({ situation, actions }: Props): JSX.Element {
  const { stage, setAside, slip } = situation;
  const { answer } = actions;
  const [typing, setTyping] = useState(false);
  const late = stage.name === 'unanswered';
  const paying = stage.transfer.kind === 'payment';

  return (
    <>
      {(late || setAside) && (
        <Button
          kind="plain"
          label={i18n.t('Serve next customer')}
          onPress={actions.serveNext}
        />
      )}
      <ButtonRow>
        {late && (
          <Button
            kind="plain"
            label={
              paying
                ? i18n.t('Not paid: try again')
                : i18n.t('Not refunded: try again')
            }
            onPress={() => actions.retry()}
          />
        )}
        <Button
          kind="plain"
          label={
            slip ? i18n.t('Slip {slip}', { slip }) : i18n.t('Add a slip number')
          }
          onPress={() => setTyping(true)}
        />
      </ButtonRow>
      <KeyButton
        label={i18n.t('Accepted')}
        shortcut={keys.accepted}
        onPress={() => answer('paid')}
      />
      <ButtonRow>
        <KeyButton
          kind="secondary"
          label={i18n.t('Refused')}
          shortcut={keys.refused}
          onPress={() => answer('declined')}
        />
        <KeyButton
          kind="secondary"
          label={late && paying ? i18n.t('Pay another way') : i18n.t('Cancel')}
          shortcut={keys.next}
          onPress={() => answer('cancelled')}
        />
      </ButtonRow>
      {typing && (
        <SlipPopup
          initial={slip}
          onDone={actions.setSlip}
          onClose={() => setTyping(false)}
        />
      )}
    </>
  );
}
