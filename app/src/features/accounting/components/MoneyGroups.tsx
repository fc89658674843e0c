import type { JSX } from 'react';

import { getMoneySummary } from '@consign/domain/accounting/routes';
import { methodName } from '@consign/domain/sales/methods';

import { isUnreachable } from '@app/api/errors';
import { useApi } from '@app/api/hooks';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { Row } from '@app/components/Row/Row';
import { i18n } from '@app/language/i18n';

export function MoneyGroups({
  period,
}: {
  period: string;
}): JSX.Element | null {
  const query = useApi(getMoneySummary, { query: { period } });
  // The figures above already say that there is no connection.
  if (!query.data && isUnreachable(query.error)) return null;
  return (
    <Loaded query={query}>
      {({ methods, creditNotes: notes }) => (
        <>
          {methods.length > 0 && (
            <Group
              caption={i18n.t('By payment method')}
              footer={i18n.t(
                'Taken less given back, gift cards and deposits included.',
              )}
            >
              {methods.map(({ method, amount }) => (
                <Row
                  key={method}
                  label={methodName(i18n, method)}
                  value={i18n.money(amount)}
                />
              ))}
            </Group>
          )}
          {Object.values(notes).some(Boolean) && (
            <Group
              caption={i18n.t('Credit notes, gift cards and deposits')}
              footer={i18n.t(
                'They count as sales, with their VAT, when they are spent.',
              )}
            >
              <Row
                label={i18n.t('Outstanding at the start')}
                value={i18n.money(notes.opening)}
              />
              <Row
                label={i18n.t('Gift cards and deposits paid for')}
                value={i18n.money(notes.sold)}
              />
              <Row
                label={i18n.t('Credit notes issued')}
                value={i18n.money(notes.issued)}
              />
              <Row
                label={i18n.t('Spent at the till')}
                value={i18n.money(-notes.spent)}
              />
              {notes.cancelled !== 0 && (
                <Row
                  label={i18n.t('Refunded or voided')}
                  value={i18n.money(-notes.cancelled)}
                />
              )}
              <Row
                bold
                label={i18n.t('Outstanding at the end')}
                value={i18n.money(notes.outstanding)}
              />
            </Group>
          )}
        </>
      )}
    </Loaded>
  );
}
