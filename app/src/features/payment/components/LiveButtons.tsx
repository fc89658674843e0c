import { type JSX, useState } from 'react';

import { linkOf } from '@consign/card-methods/methods/shared';
import { isNeeded } from '@consign/card-methods/stage';

import { Button } from '@app/components/Button/Button';
import { ButtonRow } from '@app/components/Button/ButtonRow';

import type { SaleActions } from '../hooks/useSaleActions';
import { keys } from '../shortcuts';
import type { Situation } from '../wording';

import { KeyButton } from './KeyButton';
import { SlipPopup } from './SlipPopup';

interface Props {
  situation: Situation;
  actions: SaleActions;
  onStopping: (stopping: boolean) => void;
}

/** What the cashier can do while a card device may still answer. */
export function LiveButtons({
  situation,
  actions,
  onStopping,
}: Props): JSX.Element {
  const { sale, stage, attempt, stopping, hasCart, justMoved } = situation;
  const { transfer } = stage;
  const button = (
    label: string,
    onPress: () => unknown,
    kind: 'secondary' | 'plain' = 'secondary',
  ) => <Button kind={kind} label={label} onPress={onPress} />;
  const serveNext = button('Serve next customer', actions.serveNext, 'plain');

  const paying = transfer.kind === 'payment';
  const needed = isNeeded(sale, transfer);
  const not = paying ? 'Not paid' : 'Not refunded';
  // The device may well show “accepted” for the earlier try alone.
  const accepted = needed ? 'It shows accepted' : 'It was accepted twice';
  const retry = needed && button(`${not}: try again`, () => actions.retry());
  const giveUp = button(
    paying && needed ? 'Not paid: pay another way' : `${not}: stop`,
    () => actions.settle('cancelled'),
  );

  if (linkOf(transfer) === 'keyed' && needed) {
    // The three main buttons stay put when the minute runs out.
    return (
      <KeyedButtons actions={actions}>
        {stage.name === 'unanswered' ? (
          <>
            {serveNext}
            <ButtonRow>
              {retry}
              {giveUp}
            </ButtonRow>
          </>
        ) : (
          // Another till's payment, opened from Home, can be left as it is.
          !hasCart && !justMoved && serveNext
        )}
      </KeyedButtons>
    );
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
            {button('Keep waiting', () => onStopping(false), 'plain')}
            {serveNext}
          </ButtonRow>
        )}
      </>
    );
  }
  const unsent = stage.name === 'connecting' && attempt?.deviceOffline;
  return (
    <>
      {unsent && (
        <Button
          label="Type the amount on it instead"
          onPress={() => actions.retry(true)}
        />
      )}
      <KeyButton
        kind="secondary"
        label="Cancel"
        shortcut={keys.next}
        onPress={() =>
          unsent ? actions.answer('cancelled') : onStopping(true)
        }
      />
    </>
  );
}

function KeyedButtons(props: {
  actions: SaleActions;
  children: JSX.Element | false;
}): JSX.Element {
  const { answer } = props.actions;
  const [slip, setSlip] = useState('');
  const [typing, setTyping] = useState(false);
  return (
    <>
      {props.children || (
        <Button
          kind="plain"
          label={slip ? `Slip number ${slip}` : 'Add a slip number'}
          onPress={() => setTyping(true)}
        />
      )}
      <KeyButton
        label="Accepted"
        shortcut={keys.accepted}
        onPress={() => answer('paid', slip)}
      />
      <ButtonRow>
        <KeyButton
          kind="secondary"
          label="Refused"
          shortcut={keys.refused}
          onPress={() => answer('declined', slip)}
        />
        <KeyButton
          kind="secondary"
          label="Cancel"
          shortcut={keys.next}
          onPress={() => answer('cancelled')}
        />
      </ButtonRow>
      {typing && (
        <SlipPopup
          initial={slip}
          onDone={setSlip}
          onClose={() => setTyping(false)}
        />
      )}
    </>
  );
}
