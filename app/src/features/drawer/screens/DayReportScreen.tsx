import type { JSX } from 'react';

import { dayReportSlip } from '@consign/documents/drawer/day-report';
import { getClose } from '@consign/domain/drawer/routes';
import type { RegisterClose } from '@consign/domain/drawer/schemas';
import { shopDay } from '@consign/domain/time/shop-time';

import { useApi } from '@app/api/hooks';
import { Banner } from '@app/components/Banner/Banner';
import { Button } from '@app/components/Button/Button';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { Row } from '@app/components/Row/Row';
import { BottomBar } from '@app/components/Screen/BottomBar';
import { Screen } from '@app/components/Screen/Screen';
import { usePrintSlip } from '@app/features/receipts/hooks/usePrintSlip';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';

import { ActivityGroups, CashGroup } from '../components/ReportGroups';
import { shownDifference, words } from '../wording';

const daysOf = ({ report, closedAt }: RegisterClose, timeZone: string) => ({
  from: shopDay(report.openedAt ?? closedAt, timeZone),
  to: shopDay(closedAt, timeZone),
});

export function DayReportScreen({
  route,
}: ScreenProps<'DayReport'>): JSX.Element {
  const shop = useShop();
  const query = useApi(getClose, { params: route.params });
  const { print, printing, problem } = usePrintSlip();
  const { data } = query;
  const bottom = data && (
    <>
      {problem && <Banner flush message={problem} />}
      <BottomBar>
        <Button
          icon="print"
          label={i18n.t('Print day report')}
          busy={printing}
          onPress={() => print(dayReportSlip(data, shop))}
        />
      </BottomBar>
    </>
  );
  return (
    <Screen
      title={data && `${words().dayReport} ${data.report.seq}`}
      bottom={bottom}
    >
      <Loaded query={query}>
        {close => (
          <>
            <Banner
              tone="success"
              icon="locked"
              message={i18n.t('Register closed on {time}, by {name}.', {
                time: i18n.instant(close.closedAt, shop.timeZone),
                name: close.userName,
              })}
            />
            <Group caption={i18n.t('The count')} footer={close.note}>
              <Row
                label={words().counted}
                value={i18n.money(close.countedCash)}
              />
              <Row
                bold
                label={words().difference}
                {...shownDifference(close.difference)}
              />
              <Row
                label={words().floatLeft}
                value={i18n.money(close.floatLeft)}
              />
              <Row
                label={i18n.t('Taken out of the drawer')}
                value={i18n.money(close.countedCash - close.floatLeft)}
              />
              {close.unsettledCount > 0 && (
                <Row
                  label={words().unsettled}
                  value={String(close.unsettledCount)}
                />
              )}
            </Group>
            <CashGroup report={close.report} />
            <ActivityGroups report={close.report} />
            <Group>
              <Row
                label={i18n.t('See the sales')}
                onPress={() => go('Sales', daysOf(close, shop.timeZone))}
              />
            </Group>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
