import type { JSX } from 'react';

import { describeMail } from '@consign/domain/mail/schemas';
import { listUnsentReceipts } from '@consign/domain/receipts/unsent';

import { useApi } from '@app/api/hooks';
import { Banner } from '@app/components/Banner/Banner';
import { i18n } from '@app/language/i18n';

const REFRESH_MS = 10_000;

/** An e-mail may fail long after the cashier has moved on. */
export function UnsentReceiptBanners({
  saleId,
}: {
  saleId: string;
}): JSX.Element {
  const { data } = useApi(
    listUnsentReceipts,
    {},
    { refetchInterval: REFRESH_MS },
  );
  return (
    <>
      {data?.receipts
        .filter(receipt => receipt.saleId === saleId)
        .map(({ mail }) => (
          <Banner
            key={mail.id}
            icon="email"
            message={describeMail(i18n, mail)}
          />
        ))}
    </>
  );
}
