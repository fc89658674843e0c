import type { JSX } from 'react';

import { month as monthSchema } from '@consign/domain/api/fields';
import { getReconciliation } from '@consign/domain/reconciliation/routes';
import type { Reconciliation } from '@consign/domain/reconciliation/schemas';
import { shopDay } from '@consign/domain/time/shop-time';

import { useApi } from '@app/api/hooks';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { Notice } from '@app/components/Notice/Notice';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { PeriodStepper } from '@app/features/accounting/components/PeriodStepper';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';

import { EntryRow } from '../components/EntryRow';
import { StatementGroups } from '../components/StatementGroups';
import { breakdown, sourceName } from '../wording';

function Totals({ month }: { month: Reconciliation }): JSX.Element {
  const { period, days, payments, gross, refunds, fees, net } = month;
  if (days.length === 0) {
    return (
      <Group>
        <Notice
          icon="card"
          title={i18n.t('No card payments in {month}', {
            month: i18n.month(period),
          })}
          message={i18n.t(
            'Payments by tap to pay, terminal and reader add up here.',
          )}
        />
      </Group>
    );
  }
  return (
    <Group
      footer={i18n.t(
        'Net is what should reach your bank. Fees come from the rates that you entered in Card devices.',
      )}
    >
      <Row
        label={i18n.t('Gross')}
        detail={i18n.t('{count, plural, one {# payment} other {# payments}}', {
          count: payments,
        })}
        value={i18n.money(gross)}
      />
      <Row label={i18n.t('Refunds')} value={i18n.money(-refunds)} />
      <Row label={i18n.t('Fees')} value={i18n.money(-fees)} />
      <Row bold label={i18n.t('Net')} value={i18n.money(net)} />
    </Group>
  );
}

function Breakdowns({
  month: { devices, days },
}: {
  month: Reconciliation;
}): JSX.Element | null {
  if (days.length === 0) return null;
  return (
    <>
      <Group
        caption={i18n.t('Net by device')}
        footer={i18n.t(
          '“Confirmed by hand” rests on a cashier’s tap, and “unverified” on a payment app’s word. Only a statement proves them.',
        )}
      >
        {devices.map(device => (
          <Row
            key={device.deviceId ?? device.method}
            label={sourceName(device)}
            detail={breakdown(device)}
            value={i18n.money(device.net)}
            valueTone="text"
          />
        ))}
      </Group>
      <Group caption={i18n.t('Net by day')}>
        {days.map(line => (
          <Row
            key={`${line.day} ${line.deviceId ?? line.method}`}
            label={`${i18n.day(line.day)}, ${sourceName(line)}`}
            detail={breakdown(line)}
            value={i18n.money(line.net)}
            valueTone={line.unsettled ? 'warning' : 'text'}
            onPress={() => go('CardDay', { day: line.day })}
          />
        ))}
      </Group>
    </>
  );
}

export function ReconciliationScreen({
  route,
  navigation,
}: ScreenProps<'Reconciliation'>): JSX.Element {
  const thisMonth = shopDay(new Date(), useShop().timeZone).slice(0, 7);
  const period = monthSchema.catch(thisMonth).parse(route.params?.period);
  const query = useApi(getReconciliation, { query: { period } });
  return (
    <Screen>
      <PeriodStepper
        period={period}
        thisMonth={thisMonth}
        onChange={month => navigation.setParams({ period: month })}
      />
      <Loaded query={query}>
        {month => (
          <>
            <Totals month={month} />
            {month.unsettled > 0 && (
              <Group
                caption={i18n.t('Not settled: {count}', {
                  count: month.unsettled,
                })}
                footer={i18n.t(
                  'These have no result yet, or their device disagrees with the cashier. Open each one to settle it.',
                )}
              >
                {month.unsettledPayments.map(entry => (
                  <EntryRow key={entry.id} entry={entry} />
                ))}
              </Group>
            )}
            <StatementGroups month={month} />
            <Breakdowns month={month} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
