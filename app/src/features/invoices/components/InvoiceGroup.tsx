import { type JSX, useState } from 'react';

import { getInvoiceFile, listInvoices } from '@consign/domain/invoices/routes';
import {
  type Invoice,
  invoiceReference,
} from '@consign/domain/invoices/schemas';
import { describeMail } from '@consign/domain/mail/schemas';
import type { Sale } from '@consign/domain/sales/schemas';
import { facts } from '@consign/domain/text/facts';

import { call } from '@app/api/client';
import { useApi } from '@app/api/hooks';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { toastError } from '@app/components/Toast/toast';
import { printPdf } from '@app/device/print';
import { useMailState } from '@app/features/receipts/hooks/useMailState';
import { i18n } from '@app/language/i18n';

import { InvoicePopup } from './InvoicePopup';

function InvoiceRow({ invoice }: { invoice: Invoice }): JSX.Element {
  const { id, credits, customer, total } = invoice;
  const reference = invoiceReference(invoice.number);
  const mail = useMailState(invoice.mail);
  return (
    <Row
      icon="print"
      label={
        credits === null
          ? i18n.t('Invoice {reference}', { reference })
          : i18n.t('Credit invoice {reference}', { reference })
      }
      detail={facts(customer.name, mail && describeMail(i18n, mail))}
      value={i18n.money(credits === null ? total : -total)}
      onPress={() =>
        call(getInvoiceFile, { params: { id } })
          .then(printPdf)
          .catch(toastError)
      }
    />
  );
}

/** A paid sale's invoice and credit invoices, or the way to make one. */
export function InvoiceGroup({ sale }: { sale: Sale }): JSX.Element | null {
  const [making, setMaking] = useState(false);
  const { data } = useApi(
    listInvoices,
    { params: { id: sale.id } },
    { enabled: sale.number !== null },
  );
  if (!data || (sale.voidedAt && data.invoices.length === 0)) return null;
  return (
    <>
      <Group>
        {data.invoices.map(invoice => (
          <InvoiceRow key={invoice.id} invoice={invoice} />
        ))}
        {data.invoices.length === 0 && (
          <Row
            label={i18n.t('Make an invoice')}
            tone="tint"
            onPress={() => setMaking(true)}
          />
        )}
      </Group>
      {making && <InvoicePopup sale={sale} onClose={() => setMaking(false)} />}
    </>
  );
}
