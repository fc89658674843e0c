import { type JSX, useState } from 'react';

import {
  getInvoiceFile,
  MAX_INVOICE_BYTES,
  requestInvoice,
  uploadInvoice,
} from '@consign/domain/marketplace/routes';
import type { Order } from '@consign/domain/marketplace/schemas';

import { call } from '@app/api/client';
import { useApiMutation } from '@app/api/hooks';
import { confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { toastError } from '@app/components/Toast/toast';
import { pickFile, saveFile } from '@app/device/files';
import { i18n } from '@app/language/i18n';

import { InvoiceForm } from './InvoiceForm';

function footerFor({
  invoice,
  invoiceConfirmed,
  invoiceStatus,
  itemDraft,
}: Order): string | undefined {
  if (invoiceStatus === 'requested')
    return i18n.t('Asked for. It will show here once the seller sends it.');
  if (!invoice) return undefined;
  if (invoice.total !== null && invoice.total !== itemDraft.purchasePrice) {
    return i18n.t('The total differs from the price paid, {price}.', {
      price: i18n.money(itemDraft.purchasePrice),
    });
  }
  return invoiceConfirmed
    ? i18n.t('Checked and confirmed.')
    : i18n.t('Read from the PDF, and not yet checked.');
}

export function InvoiceGroup({ order }: { order: Order }): JSX.Element {
  const { invoice } = order;
  const notRead = i18n.t('Not read');
  const params = { id: order.id };
  const request = useApiMutation(requestInvoice, { timeoutMs: 60_000 });
  const upload = useApiMutation(uploadInvoice, { timeoutMs: 60_000 });
  const [checking, setChecking] = useState(false);

  async function addFile() {
    const sure =
      !order.invoiceConfirmed ||
      (await confirm({
        title: i18n.t('Replace this invoice?'),
        message: i18n.t(
          'Its confirmed figures give way to those of the new PDF.',
        ),
        confirmLabel: i18n.t('Replace the PDF'),
      }));
    if (!sure) return;
    const file = await pickFile({ types: ['application/pdf'] });
    if (!file) return;
    if (file.bytes.length > MAX_INVOICE_BYTES)
      throw new Error(i18n.t('This PDF is above 5 MB. Save a smaller copy.'));
    await upload.mutateAsync({ params, body: file.bytes });
  }

  return (
    <>
      <Group caption={i18n.t('Invoice')} footer={footerFor(order)}>
        {invoice && (
          <>
            <Row label={i18n.t('Number')} value={invoice.number ?? notRead} />
            <Row
              label={i18n.t('Date')}
              value={invoice.date ? i18n.day(invoice.date) : notRead}
            />
            <Row
              label={i18n.t('Total')}
              value={
                invoice.total === null ? notRead : i18n.money(invoice.total)
              }
            />
            <Row
              label={i18n.t('VAT')}
              value={invoice.vat === null ? notRead : i18n.money(invoice.vat)}
            />
            <Row
              tone="tint"
              label={
                order.invoiceConfirmed
                  ? i18n.t('Correct the figures')
                  : i18n.t('Check and confirm')
              }
              onPress={() => setChecking(true)}
            />
            <Row
              tone="tint"
              label={i18n.t('Save the PDF')}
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
                ? i18n.t('Request the invoice')
                : i18n.t('Look for it again')
            }
            busy={request.isPending}
            onPress={() => request.mutateAsync({ params }).catch(toastError)}
          />
        )}
        <Row
          tone="tint"
          label={invoice ? i18n.t('Replace the PDF') : i18n.t('Add a PDF')}
          busy={upload.isPending}
          onPress={() => addFile().catch(toastError)}
        />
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
