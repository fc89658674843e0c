import { type JSX, useState } from 'react';

import { userLabel } from '@consign/domain/accounts/schemas';
import { changeCashier } from '@consign/domain/cashiers/routes';
import type { Proof } from '@consign/domain/cashiers/schemas';

import { call } from '@app/api/client';
import { serverWritten } from '@app/api/query-client';
import { Chip } from '@app/components/Chips/Chips';
import { sendWaitingWrites } from '@app/db/writes';
import { useSession } from '@app/features/session/hooks/useSession';
import { accountRefreshed } from '@app/features/session/slice';
import { i18n } from '@app/language/i18n';
import { useAppDispatch } from '@app/store/hooks';

import { useCashiers } from '../hooks/useCashiers';

import { ProofPopup } from './ProofPopup';

/** Two people mostly take turns, so the one before is offered first. */
let previousId: string | undefined;

/** Shows who is at the till, and lets another user take over. A shop of one has none. */
export function CashierChip(): JSX.Element | null {
  const { user } = useSession();
  const dispatch = useAppDispatch();
  const shared = (useCashiers().data?.length ?? 0) > 1;
  const [open, setOpen] = useState(false);
  if (!shared) return null;

  async function takeOver(body: Proof) {
    // They go with the rights of the user who made them. Any that stay still carry the name.
    await sendWaitingWrites().catch(() => {});
    // The sync that follows also tells who the cashier is, should this reply be lost.
    const next = await call(changeCashier, { body }).finally(
      serverWritten.emit,
    );
    previousId = user.id;
    setOpen(false);
    dispatch(accountRefreshed({ user: next }));
  }

  const name = userLabel(user);
  return (
    <>
      <Chip
        label={name}
        aria-label={i18n.t('{name}: change cashier', { name })}
        icon="expand"
        onPress={() => setOpen(true)}
      />
      {open && (
        <ProofPopup
          title={i18n.t('Change cashier')}
          among={({ id }) => id !== user.id}
          likeliestId={previousId}
          onProof={takeOver}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
