import { type JSX, useState } from 'react';

import { runningReportSlip } from '@consign/documents/drawer/day-report';
import { drawerReasons } from '@consign/domain/drawer/reasons';
import { getDrawer } from '@consign/domain/drawer/routes';
import { explain } from '@consign/domain/language/reason';
import { listUnsettled } from '@consign/domain/sales/routes';

import { useApi } from '@app/api/hooks';
import { useOnline } from '@app/api/online';
import { Banner } from '@app/components/Banner/Banner';
import { Button } from '@app/components/Button/Button';
import { ButtonRow } from '@app/components/Button/ButtonRow';
import { Block } from '@app/components/Group/Block';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { Row } from '@app/components/Row/Row';
import { BottomBar } from '@app/components/Screen/BottomBar';
import { Screen } from '@app/components/Screen/Screen';
import { SidePane, useSidePane } from '@app/components/Screen/SidePane';
import { usePrintSlip } from '@app/features/receipts/hooks/usePrintSlip';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

import { CashMovePopup, FloatPopup } from '../components/CashPopups';
import { CountGroup } from '../components/CountGroup';
import { ActivityGroups, CashGroup } from '../components/ReportGroups';
import { UnsettledRows } from '../components/UnsettledRows';
import { useCloseForm } from '../hooks/useCloseForm';
import { words } from '../wording';

export function CloseRegisterScreen(): JSX.Element {
  const shop = useShop();
  const online = useOnline();
  const twoPanes = useSidePane();
  const drawer = useApi(getDrawer);
  const unsettled = useApi(listUnsettled).data?.unsettled ?? [];
  const { form, close, closing, overtakenBy } = useCloseForm(
    drawer.data,
    unsettled.length,
  );
  const { print, printing, problem } = usePrintSlip();
  const [popup, setPopup] = useState<'in' | 'out' | 'float' | null>(null);
  const closePopup = () => setPopup(null);

  const printReport = () =>
    drawer.data &&
    print(runningReportSlip(drawer.data, shop, new Date().toISOString()));

  const bottom = (
    <>
      {problem && <Banner flush message={problem} />}
      {overtakenBy && (
        <Banner
          flush
          tone="tint"
          icon="locked"
          message={explain(
            i18n,
            drawerReasons.alreadyClosed({
              name: overtakenBy.userName,
              at: overtakenBy.closedAt,
              timeZone: shop.timeZone,
            }),
          )}
          action={{
            label: words().dayReport,
            onPress: () => go('DayReport', { id: overtakenBy.id }),
          }}
        />
      )}
      {!online && (
        <Banner
          flush
          icon="offline"
          message={i18n.t('Closing needs a connection')}
        />
      )}
      <BottomBar>
        <Button
          label={i18n.t({
            id: 'Close register (verb)',
            message: 'Close register',
          })}
          disabled={!online || !drawer.data}
          busy={closing}
          onPress={close}
        />
      </BottomBar>
    </>
  );

  const count = drawer.data && <CountGroup form={form} report={drawer.data} />;

  return (
    <Screen
      bottom={!twoPanes && bottom}
      aside={twoPanes && <SidePane bottom={bottom}>{count}</SidePane>}
      actions={[
        {
          icon: 'print',
          label: i18n.t('Print the running report'),
          disabled: printing || !drawer.data,
          onPress: printReport,
        },
      ]}
    >
      <Loaded query={drawer}>
        {report => (
          <>
            {unsettled.length > 0 && (
              <Group caption={i18n.t('Settle before closing')}>
                <UnsettledRows unsettled={unsettled} />
              </Group>
            )}
            <CashGroup report={report} onFloat={() => setPopup('float')} />
            <Block>
              <ButtonRow>
                <Button
                  kind="secondary"
                  icon="cashIn"
                  label={i18n.t({ id: 'Cash in (button)', message: 'Cash in' })}
                  onPress={() => setPopup('in')}
                />
                <Button
                  kind="secondary"
                  icon="cashOut"
                  label={i18n.t({
                    id: 'Cash out (button)',
                    message: 'Cash out',
                  })}
                  onPress={() => setPopup('out')}
                />
              </ButtonRow>
            </Block>
            {!twoPanes && count}
            <ActivityGroups report={report} />
            <Group>
              <Row
                label={i18n.t('Past closes')}
                onPress={() => go('PastCloses')}
              />
              <Row
                label={i18n.t('Sales journal')}
                onPress={() => go('Journal')}
              />
            </Group>
            {popup === 'float' ? (
              <FloatPopup amount={report.openingFloat} onClose={closePopup} />
            ) : (
              popup && <CashMovePopup kind={popup} onClose={closePopup} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
