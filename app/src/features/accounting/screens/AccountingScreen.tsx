import type { JSX } from 'react';

import {
  lastMonth,
  period as periodSchema,
} from '@consign/domain/accounting/period';
import { shopDay } from '@consign/domain/time/shop-time';

import { Group } from '@app/components/Group/Group';
import { Notice } from '@app/components/Notice/Notice';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { useSession } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';

import { ExportGroup } from '../components/ExportGroup';
import { MoneyGroups } from '../components/MoneyGroups';
import { NotesGroup } from '../components/NotesGroup';
import { PeriodPicker } from '../components/PeriodPicker';
import { VatGroups } from '../components/VatGroups';

export function AccountingScreen({
  route,
  navigation,
}: ScreenProps<'Accounting'>): JSX.Element {
  const { shop, isOwner } = useSession();
  const thisMonth = shopDay(Date.now(), shop.timeZone).slice(0, 7);
  const period = periodSchema.safeParse(route.params?.period).data ?? thisMonth;
  const month = lastMonth(period) < thisMonth ? lastMonth(period) : thisMonth;

  if (!isOwner) {
    return (
      <Screen>
        <Group>
          <Notice
            icon="locked"
            message={i18n.t('Only the shop’s owner can see the accounts.')}
          />
        </Group>
      </Screen>
    );
  }
  return (
    <Screen>
      <PeriodPicker
        period={period}
        month={month}
        thisMonth={thisMonth}
        onChange={next => navigation.setParams({ period: next })}
      />
      <VatGroups period={period} />
      <MoneyGroups period={period} />
      <NotesGroup period={period} month={month} />
      <ExportGroup period={period} />
      <Group>
        <Row
          icon="reconcile"
          iconColor="blue"
          label={i18n.t('Card reconciliation')}
          onPress={() => go('Reconciliation', { period: month })}
        />
        <Row
          icon="journal"
          iconColor="grey"
          label={i18n.t('Sales journal')}
          onPress={() => go('Journal')}
        />
      </Group>
    </Screen>
  );
}
