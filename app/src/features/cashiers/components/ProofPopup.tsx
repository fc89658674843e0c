import { type JSX, type ReactNode, useRef, useState } from 'react';

import { isRefusal } from '@consign/domain/api/refusal';
import {
  type Cashier,
  PIN_LENGTH,
  PRACTICE_PIN,
  type Proof,
} from '@consign/domain/cashiers/schemas';
import { codeReadings } from '@consign/domain/till/scanner';

import { errorMessage } from '@app/api/errors';
import { Button } from '@app/components/Button/Button';
import { Chip, Chips } from '@app/components/Chips/Chips';
import { Block } from '@app/components/Group/Block';
import { Group } from '@app/components/Group/Group';
import type { InputHandle } from '@app/components/Input/input';
import { TextRow } from '@app/components/Input/TextRow';
import { pendingNotice } from '@app/components/Loaded/Loaded';
import { Popup } from '@app/components/Modal/Popup';
import { Notice } from '@app/components/Notice/Notice';
import { haptic } from '@app/device/haptics';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';

import { useCashiers } from '../hooks/useCashiers';

import { PinPad } from './PinPad';

interface Props {
  title: string;
  caption?: string;
  footer?: string;
  /** Who may answer. */
  among: (cashier: Cashier) => boolean;
  /** Chosen at first. */
  likeliestId?: string;
  /** What it throws is shown, and the user can try again. */
  onProof: (proof: Proof) => Promise<unknown>;
  onClose: () => void;
}

/** A French keyboard types `&é"'` for 1234. */
const digitsIn = (typed: string) =>
  [...typed]
    .map(key => codeReadings(key).find(reading => /^\d$/.test(reading)) ?? '')
    .join('');

/** Asks one of the shop's users for their PIN, or for their password if they have none. */
export function ProofPopup({
  title,
  caption,
  footer,
  among,
  likeliestId,
  onProof,
  onClose,
}: Props): JSX.Element {
  const { practice } = useShop();
  const query = useCashiers();
  const users = query.data?.filter(among) ?? [];
  const [chosenId, setChosenId] = useState(likeliestId);
  const user = users.find(({ id }) => id === chosenId) ?? users[0];
  const [wantsPassword, setWantsPassword] = useState(false);
  const byPassword = wantsPassword || user?.pin !== 'set';
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const [checking, setChecking] = useState(false);
  const field = useRef<InputHandle>(null);

  function startAgain(withPassword: boolean) {
    setWantsPassword(withPassword);
    setTyped('');
    setError(undefined);
    field.current?.focus();
  }

  async function send(proof: Proof) {
    if (checking) return;
    setChecking(true);
    try {
      await onProof(proof);
    } catch (failure) {
      haptic('error');
      startAgain(byPassword || isRefusal(failure, 'pin_locked'));
      setError(errorMessage(failure));
    }
    setChecking(false);
  }

  function typePin(userId: string, text: string) {
    if (checking) return;
    const pin = digitsIn(text).slice(0, PIN_LENGTH);
    setTyped(pin);
    if (pin.length === PIN_LENGTH) void send({ userId, pin });
  }

  function hintFor({ pin }: Cashier) {
    if (practice)
      return i18n.t('In a practice shop, every PIN is {pin}.', {
        pin: PRACTICE_PIN,
      });
    if (pin === 'locked')
      return i18n.t('Too many wrong PINs. Enter the password to unlock it.');
    return pin === 'none'
      ? i18n.t('To go faster next time, choose a PIN in Settings.')
      : undefined;
  }

  const fields: ReactNode = user && (
    <>
      {users.length > 1 && (
        <Chips>
          {users.map(({ id, name }) => (
            <Chip
              key={id}
              role="radio"
              label={name}
              selected={id === user.id}
              onPress={() => {
                setChosenId(id);
                startAgain(false);
              }}
            />
          ))}
        </Chips>
      )}
      <Group caption={caption} footer={footer}>
        <TextRow
          // Afresh, so that a phone brings or hides its keyboard.
          key={String(byPassword)}
          ref={field}
          kind="password"
          autoFocus
          hint={hintFor(user)}
          error={error}
          value={typed}
          {...(byPassword
            ? {
                label: i18n.t('Password of {name}', user),
                autoComplete: 'off',
                onChange: setTyped,
              }
            : {
                label: i18n.t('PIN of {name}', user),
                autoComplete: 'one-time-code',
                inputMode: 'none',
                showSoftInputOnFocus: false,
                onChange: (text: string) => typePin(user.id, text),
              })}
        />
      </Group>
      {!byPassword && (
        <Block>
          <PinPad value={typed} onChange={text => typePin(user.id, text)} />
          {!practice && (
            <Button
              kind="plain"
              label={i18n.t('Use the password')}
              onPress={() => startAgain(true)}
            />
          )}
        </Block>
      )}
    </>
  );

  return (
    <Popup
      title={title}
      enterSaves
      saveLabel={i18n.t('OK')}
      saving={checking}
      onSave={
        user && byPassword
          ? () => typed && send({ userId: user.id, password: typed })
          : undefined
      }
      onClose={onClose}
    >
      {fields ?? (
        <Group>
          <Notice
            {...(query.data
              ? { message: i18n.t('This shop has no other user.') }
              : pendingNotice(query))}
          />
        </Group>
      )}
    </Popup>
  );
}
