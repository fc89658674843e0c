import type { JSX } from 'react';

import { getSale } from '@consign/domain/sales/routes';
import type { Sale } from '@consign/domain/sales/schemas';
import { isLive } from '@consign/domain/sales/transfers';

import { useApi } from '@app/api/hooks';
import { Button } from '@app/components/Button/Button';
import { ButtonRow } from '@app/components/Button/ButtonRow';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { Row } from '@app/components/Row/Row';
import { BottomBar } from '@app/components/Screen/BottomBar';
import { Screen } from '@app/components/Screen/Screen';
import { SidePane, useSidePane } from '@app/components/Screen/SidePane';
import { InvoiceGroup } from '@app/features/invoices/components/InvoiceGroup';
import { HoldPapers } from '@app/features/receipts/components/HoldPapers';
import { ReceiptActions } from '@app/features/receipts/components/ReceiptActions';
import { UnsentReceiptBanners } from '@app/features/receipts/components/UnsentReceiptBanners';
import { useSession } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';

import { SaleFacts } from '../components/SaleFacts';
import { SaleLines } from '../components/SaleLines';
import { SaleMoney } from '../components/SaleMoney';
import { SaleWarnings } from '../components/SaleWarnings';
import { useCorrectable } from '../hooks/useCorrectable';
import { saleTitle } from '../wording';

function WrongTap({ sale }: { sale: Sale }) {
  const { isOwner } = useSession();
  const { taps = [], onTrust = [] } = useCorrectable(sale) ?? {};
  const open = () => go('PutRight', { id: sale.id });
  if (taps.length > 0) {
    return (
      <Group
        footer={i18n.t(
          'For a wrong method, or a sale that was never paid. Possible until the register is closed.',
        )}
      >
        <Row
          label={i18n.t('Put right a wrong tap')}
          tone="tint"
          onPress={open}
        />
      </Group>
    );
  }
  if (!isOwner || onTrust.length === 0) return null;
  return (
    <Group>
      <Row label={i18n.t('Money not received?')} tone="tint" onPress={open} />
    </Group>
  );
}

function Actions({ sale }: { sale: Sale }) {
  if (sale.status === 'pending' || sale.status === 'failed') return null;
  const { id } = sale;
  return (
    <BottomBar>
      <ReceiptActions sale={sale} />
      {sale.status === 'paid' && !sale.refunds.some(isLive) && (
        <ButtonRow>
          {sale.lines.length > 0 && (
            <Button
              kind="secondary"
              icon="exchange"
              label={i18n.t({ id: 'Exchange (verb)', message: 'Exchange' })}
              onPress={() => go('Exchange', { id })}
            />
          )}
          <Button
            kind="secondary"
            icon="refund"
            label={i18n.t({ id: 'Refund (verb)', message: 'Refund' })}
            onPress={() => go('Refund', { id })}
          />
        </ButtonRow>
      )}
    </BottomBar>
  );
}

export function SaleScreen({ route }: ScreenProps<'Sale'>): JSX.Element {
  const query = useApi(getSale, { params: route.params });
  const twoPanes = useSidePane();
  const { data } = query;
  const actions = data && <Actions sale={data} />;
  const details = data && (
    <>
      <SaleFacts sale={data} />
      <InvoiceGroup sale={data} />
      <WrongTap sale={data} />
    </>
  );
  return (
    <Screen
      title={data && saleTitle(data)}
      bottom={!twoPanes && actions}
      aside={
        twoPanes && data && <SidePane bottom={actions}>{details}</SidePane>
      }
    >
      <Loaded query={query}>
        {sale => (
          <>
            <SaleWarnings sale={sale} />
            <UnsentReceiptBanners saleId={sale.id} />
            <HoldPapers sale={sale} />
            <SaleLines sale={sale} />
            <SaleMoney sale={sale} />
            {!twoPanes && details}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
