import { type JSX, useState } from 'react';

import { getHold, releaseHold } from '@consign/domain/holds/routes';
import { isOverdue, leftToPay } from '@consign/domain/holds/rules';
import type { Hold } from '@consign/domain/holds/schemas';
import { struckPrice } from '@consign/domain/sales/pricing';
import { isUnspent } from '@consign/domain/sales/transfers';
import { shopDay } from '@consign/domain/time/shop-time';

import { useApi, useApiMutation } from '@app/api/hooks';
import { Banner } from '@app/components/Banner/Banner';
import { Button } from '@app/components/Button/Button';
import { Group } from '@app/components/Group/Group';
import { ItemRow } from '@app/components/ItemRow/ItemRow';
import { Loaded } from '@app/components/Loaded/Loaded';
import { Row } from '@app/components/Row/Row';
import { BottomBar } from '@app/components/Screen/BottomBar';
import { Screen } from '@app/components/Screen/Screen';
import { toastError } from '@app/components/Toast/toast';
import { usePrintHoldSlip } from '@app/features/receipts/hooks/usePrintHoldSlip';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';

import { HoldDeposits } from '../components/HoldDeposits';
import { KeptDeposits } from '../components/KeptDeposits';
import { LastDayPopup } from '../components/LastDayPopup';
import { askToRelease } from '../release-question';

function StateBanner({ hold }: { hold: Hold }) {
  const { timeZone } = useShop();
  const { status, pendingSaleId: id, closedAt } = hold;
  if (id) {
    return (
      <Banner
        message={i18n.t('This hold is being paid at a till.')}
        action={{ label: i18n.t('Open'), onPress: () => go('Sale', { id }) }}
      />
    );
  }
  if (closedAt) {
    const day = i18n.day(shopDay(closedAt, timeZone));
    const message =
      status === 'released'
        ? i18n.t('This hold was released on {day}.', { day })
        : i18n.t('This hold was collected on {day}.', { day });
    return <Banner tone="tint" icon="hold" message={message} />;
  }
  return isOverdue(hold, shopDay(Date.now(), timeZone)) ? (
    <Banner
      message={i18n.t(
        'Its last day has passed. Call the customer, change the day or release it.',
      )}
    />
  ) : null;
}

const canChange = (hold: Hold) => hold.status === 'open' && !hold.pendingSaleId;

function HoldDetails({ hold }: { hold: Hold }) {
  const [changingDay, setChangingDay] = useState(false);
  const release = useApiMutation(releaseHold);
  const printSlip = usePrintHoldSlip();
  const open = canChange(hold);

  async function askAndRelease() {
    const choice = await askToRelease(hold);
    if (!choice) return;
    const { deposits } = await release.mutateAsync({ params: { id: hold.id } });
    // Each goes back by its own method. The others wait at the top of this screen.
    const first = deposits.find(isUnspent);
    if (choice === 'refund' && first) go('Refund', { id: first.saleId });
  }

  return (
    <>
      <StateBanner hold={hold} />
      <KeptDeposits hold={hold} />
      <Group>
        <Row label={i18n.t('Customer')} value={hold.name} />
        {hold.phone ? <Row label={i18n.t('Phone')} value={hold.phone} /> : null}
        {hold.email ? (
          <Row label={i18n.t('E-mail')} value={hold.email} />
        ) : null}
        <Row
          label={i18n.t('Last day')}
          value={i18n.day(hold.until)}
          onPress={open ? () => setChangingDay(true) : undefined}
        />
      </Group>
      <Group
        caption={i18n.t('Pieces')}
        footer={
          open
            ? i18n.t('A price that has dropped since is lowered at the till.')
            : undefined
        }
      >
        {hold.pieces.map(piece => {
          const { itemId, saleId } = piece;
          const struck = struckPrice(piece);
          return (
            <ItemRow
              key={itemId}
              title={piece.title}
              facts={[piece.sku, piece.promotion?.name]}
              price={i18n.money(piece.price)}
              formerPrice={struck === null ? undefined : i18n.money(struck)}
              badge={saleId ? { label: i18n.t('Sold') } : undefined}
              onPress={() =>
                saleId ? go('Sale', { id: saleId }) : go('Item', { id: itemId })
              }
            />
          );
        })}
      </Group>
      <HoldDeposits hold={hold} />
      {open && (
        <>
          <Group>
            <Row
              bold
              label={i18n.t('Left to pay')}
              value={i18n.money(leftToPay(hold))}
            />
          </Group>
          <Group>
            {hold.deposited < hold.total && (
              <Row
                label={i18n.t('Take a deposit')}
                tone="tint"
                onPress={() => go('Till', { deposit: hold.id })}
              />
            )}
            <Row
              label={i18n.t('Print the slip')}
              tone="tint"
              onPress={() => printSlip(hold)}
            />
            <Row
              label={i18n.t('Release')}
              tone="danger"
              busy={release.isPending}
              onPress={() => askAndRelease().catch(toastError)}
            />
          </Group>
        </>
      )}
      {changingDay && (
        <LastDayPopup hold={hold} onClose={() => setChangingDay(false)} />
      )}
    </>
  );
}

export function HoldScreen({ route }: ScreenProps<'Hold'>): JSX.Element {
  const { id } = route.params;
  const query = useApi(getHold, { params: { id } });
  return (
    <Screen
      // Once closed, it starts again from the top, where what is still owed shows.
      key={query.data?.closedAt ?? 'open'}
      bottom={
        query.data &&
        canChange(query.data) && (
          <BottomBar>
            <Button
              label={i18n.t('Collect at the till')}
              onPress={() => go('Till', { collect: id })}
            />
          </BottomBar>
        )
      }
    >
      <Loaded query={query}>{hold => <HoldDetails hold={hold} />}</Loaded>
    </Screen>
  );
}
