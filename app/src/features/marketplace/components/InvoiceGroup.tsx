import { type JSX, useState } from 'react';

import {
  getInvoiceFile,
  MAX_INVOICE_BYTES,
  requestInvoice,
  uploadInvoice,
} from '@consign/domain/marketplace/routes';
import type { Order } from '@consign/domain/marketplace/schemas';
import { formatMoney } from '@consign/domain/money/format';
import { formatDay } from '@consign/domain/time/format';

import { call } from '@app/api/client';
import { useApiMutation } from '@app/api/hooks';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { toastError } from '@app/components/Toast/toast';
import { pickFile, saveFile } from '@app/device/files';

import { InvoiceForm } from './InvoiceForm';

const NOT_READ = 'Not read';

function footerFor({
  invoice,
  invoiceConfirmed,
  invoiceStatus,
  itemDraft,
}: Order): string | undefined {
  if (invoiceStatus === 'requested')
    return 'Asked for. It will show here once the seller sends it.';
  if (!invoice) return undefined;
  if (invoice.total !== null && invoice.total !== itemDraft.purchasePrice) {
    return `The total differs from the price paid, ${formatMoney(itemDraft.purchasePrice)}.`;
  }
  return invoiceConfirmed
    ? 'Checked and confirmed.'
    : 'Read from the PDF, and not yet checked.';
}

export function InvoiceGroup({ order }: { order: Order }): JSX.Element {
  const { invoice } = order;
  const params = { id: order.id };
  const request = useApiMutation(requestInvoice, { timeoutMs: 60_000 });
  const upload = useApiMutation(uploadInvoice, { timeoutMs: 60_000 });
  const [checking, setChecking] = useState(false);

  async function addFile() {
    const file = await pickFile({ types: ['application/pdf'] });
    if (!file) return;
    if (file.bytes.length > MAX_INVOICE_BYTES)
      throw new Error('This PDF is above 5 MB. Save a smaller copy.');
    await upload.mutateAsync({ params, body: file.bytes });
  }

  return (
    <>
      <Group caption="Invoice" footer={footerFor(order)}>
        {invoice && (
          <>
            <Row label="Number" value={invoice.number ?? NOT_READ} />
            <Row
              label="Date"
              value={invoice.date ? formatDay(invoice.date) : NOT_READ}
            />
            <Row
              label="Total"
              value={
                invoice.total === null ? NOT_READ : formatMoney(invoice.total)
              }
            />
            <Row
              label="VAT"
              value={invoice.vat === null ? NOT_READ : formatMoney(invoice.vat)}
            />
            <Row
              tone="tint"
              label={
                order.invoiceConfirmed
                  ? 'Correct the figures'
                  : 'Check and confirm'
              }
              onPress={() => setChecking(true)}
            />
            <Row
              tone="tint"
              label="Save the PDF"
              onPress={() =>
                call(getInvoiceFile, { params })
                  .then(saveFile)
                  .catch(toastError)
              }
            />
          </>
        )}
        {!invoice && order.externalId && order.sellerIsPro && (
          <Row
            tone="tint"
            label={
              order.invoiceStatus === 'none'
                ? 'Request the invoice'
                : 'Look for it again'
            }
            busy={request.isPending}
            onPress={() => request.mutateAsync({ params }).catch(toastError)}
          />
        )}
        {!order.invoiceConfirmed && (
          <Row
            tone="tint"
            label={invoice ? 'Replace the PDF' : 'Add a PDF'}
            busy={upload.isPending}
            onPress={() => addFile().catch(toastError)}
          />
        )}
      </Group>
      {checking && invoice && (
        <InvoiceForm
          orderId={order.id}
          reading={invoice}
          onClose={() => setChecking(false)}
        />
      )}
    </>
  );
}
