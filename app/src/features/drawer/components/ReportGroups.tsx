import type { JSX } from 'react';

import { cashLines, voucherLines } from '@consign/domain/drawer/rules';
import type { DrawerReport } from '@consign/domain/drawer/schemas';
import { methodName } from '@consign/domain/sales/methods';
import { facts } from '@consign/domain/text/facts';

import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { methodIcon } from '@app/theme/method-icon';

import { words } from '../wording';

interface Props {
  report: DrawerReport;
}

export function CashGroup({
  report,
  onFloat,
}: Props & { onFloat?: () => void }): JSX.Element {
  const { timeZone } = useShop();
  const caption = report.openedAt
    ? i18n.t('Cash since {time}', {
        time: i18n.instant(report.openedAt, timeZone),
      })
    : i18n.t('Cash in the drawer');
  return (
    <Group caption={caption}>
      {cashLines(report).map(({ kind, amount }) => (
        <Row
          key={kind}
          label={words().cash[kind]}
          value={i18n.money(amount)}
          onPress={kind === 'float' ? onFloat : undefined}
        />
      ))}
      <Row
        bold
        label={words().expected}
        value={i18n.money(report.expectedCash)}
      />
    </Group>
  );
}

/** The sales, methods and cash moves since the drawer opened. */
export function ActivityGroups({ report }: Props): JSX.Element {
  const { timeZone } = useShop();
  const { salesCount, sales, refunds, vat, methods, moves } = report;
  const vouchers = voucherLines(report);
  return (
    <>
      <Group caption={words().sales}>
        <Row label={words().salesCount} value={String(salesCount)} />
        {refunds > 0 && (
          <>
            <Row label={words().sales} value={i18n.money(sales)} />
            <Row label={words().refunds} value={i18n.money(-refunds)} />
          </>
        )}
        <Row
          bold
          label={refunds > 0 ? words().net : words().sales}
          detail={i18n.t('With {amount} of VAT', { amount: i18n.money(vat) })}
          value={i18n.money(sales - refunds)}
        />
      </Group>
      {vouchers.length > 0 && (
        <Group
          footer={i18n.t(
            'This money is in the totals below. It counts as a sale when it is spent.',
          )}
        >
          {vouchers.map(({ kind, amount }) => (
            <Row
              key={kind}
              icon={kind === 'giftCards' ? 'giftCard' : 'hold'}
              label={words().vouchers[kind]}
              value={i18n.money(amount)}
            />
          ))}
        </Group>
      )}
      {methods.length > 0 && (
        <Group
          caption={i18n.t('By method')}
          footer={i18n.t(
            'Each card total should match that device’s own report.',
          )}
        >
          {methods.map(({ method, taken, givenBack }) => (
            <Row
              key={method}
              icon={methodIcon(method)}
              label={methodName(i18n, method)}
              detail={
                givenBack > 0
                  ? i18n.t('{taken} taken, {givenBack} given back', {
                      taken: i18n.money(taken),
                      givenBack: i18n.money(givenBack),
                    })
                  : undefined
              }
              value={i18n.money(taken - givenBack)}
            />
          ))}
        </Group>
      )}
      {moves.length > 0 && (
        <Group caption={i18n.t('Cash in and out')}>
          {moves.map(move => (
            <Row
              key={move.id}
              icon={move.amount > 0 ? 'cashIn' : 'cashOut'}
              label={move.reason}
              detail={facts(
                i18n.instant(move.createdAt, timeZone),
                move.userName,
              )}
              value={i18n.money(move.amount)}
            />
          ))}
        </Group>
      )}
    </>
  );
}
