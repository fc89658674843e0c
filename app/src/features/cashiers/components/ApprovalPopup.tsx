import type { JSX } from 'react';

import { approve } from '@consign/domain/cashiers/routes';
import type { ApprovalScope, Proof } from '@consign/domain/cashiers/schemas';

import { call } from '@app/api/client';
import { i18n } from '@app/language/i18n';

import { ProofPopup } from './ProofPopup';

interface OwnerProps {
  /** What is being allowed. */
  caption: string;
  footer?: string;
  onClose: () => void;
}

/** Takes an owner's PIN on the cashier's till, without handing the till over. */
export function OwnerPinPopup(
  props: OwnerProps & { onProof: (owner: Proof) => Promise<unknown> },
): JSX.Element {
  return (
    <ProofPopup
      title={i18n.t('Owner’s approval')}
      among={({ role }) => role === 'owner'}
      {...props}
    />
  );
}

/** An owner allows a refund or a correction. */
export function ApprovalPopup({
  kind,
  saleId,
  amount,
  onApproved,
  ...popup
}: OwnerProps &
  ApprovalScope & {
    onApproved: (approvalId: string) => unknown;
  }): JSX.Element {
  async function ask(owner: Proof) {
    const { approvalId } = await call(approve, {
      body: { kind, saleId, amount, owner },
    });
    await onApproved(approvalId);
  }
  return <OwnerPinPopup {...popup} onProof={ask} />;
}
