import { type JSX, useState } from 'react';
import { usePreventRemove } from '@react-navigation/native';

import { runningReportSlip } from '@consign/documents/drawer/day-report';
import { getDrawer } from '@consign/domain/drawer/routes';
import { listUnsettled } from '@consign/domain/sales/routes';

import { useApi } from '@app/api/hooks';
import { useOnline } from '@app/api/online';
import { Banner } from '@app/components/Banner/Banner';
import { Button } from '@app/components/Button/Button';
import { ButtonRow } from '@app/components/Button/ButtonRow';
import { Block } from '@app/components/Group/Block';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { confirmDiscard } from '@app/components/Modal/useSaving';
import { Row } from '@app/components/Row/Row';
import { BottomBar } from '@app/components/Screen/BottomBar';
import { Screen } from '@app/components/Screen/Screen';
import { SidePane, useSidePane } from '@app/components/Screen/SidePane';
import { usePrintSlip } from '@app/features/receipts/hooks/usePrintSlip';
import { UnsettledRows } from '@app/features/sales/components/UnsettledRows';
import { useShop } from '@app/features/session/hooks/useSession';
import { go } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';

import { CashMovePopup, FloatPopup } from '../components/CashPopups';
import { CountGroup } from '../components/CountGroup';
import { ActivityGroups, CashGroup } from '../components/ReportGroups';
import { useCloseForm } from '../hooks/useCloseForm';

export function CloseRegisterScreen({
  navigation,
}: ScreenProps<'CloseRegister'>): JSX.Element {
  const shop = useShop();
  const online = useOnline();
  const twoPanes = useSidePane();
  const drawer = useApi(getDrawer);
  const unsettled = useApi(listUnsettled).data?.unsettled ?? [];
  const { form, close, closing } = useCloseForm(drawer.data, unsettled.length);
  const { print, printing, problem } = usePrintSlip();
  const [popup, setPopup] = useState<'in' | 'out' | 'float' | null>(null);
  const closePopup = () => setPopup(null);

  const started = Number.isInteger(form.watch('countedCash'));
  usePreventRemove(started, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  const printReport = () =>
    drawer.data &&
    print(runningReportSlip(drawer.data, shop, new Date().toISOString()));

  const bottom = (
    <>
      {problem && <Banner flush message={problem} />}
      {!online && (
        <Banner flush icon="offline" message="Closing needs a connection" />
      )}
      <BottomBar>
        <Button
          label="Close register"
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
          label: 'Print the running report',
          disabled: printing || !drawer.data,
          onPress: printReport,
        },
      ]}
    >
      <Loaded query={drawer}>
        {report => (
          <>
            {unsettled.length > 0 && (
              <Group caption="Settle before closing">
                <UnsettledRows unsettled={unsettled} />
              </Group>
            )}
            <CashGroup report={report} onFloat={() => setPopup('float')} />
            <Block>
              <ButtonRow>
                <Button
                  kind="secondary"
                  icon="cashIn"
                  label="Cash in"
                  onPress={() => setPopup('in')}
                />
                <Button
                  kind="secondary"
                  icon="cashOut"
                  label="Cash out"
                  onPress={() => setPopup('out')}
                />
              </ButtonRow>
            </Block>
            {!twoPanes && count}
            <ActivityGroups report={report} />
            <Group>
              <Row label="Past closes" onPress={() => go('PastCloses')} />
              <Row label="Sales journal" onPress={() => go('Journal')} />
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
