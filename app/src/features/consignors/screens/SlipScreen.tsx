import type { JSX } from 'react';

import { useMutation } from '@tanstack/react-query';

import {
  type ConsignorSlip,
  getSlip,
  getSlipPdf,
  sendSlip,
  slipTitle,
  undoSlip,
} from '@consign/domain/consignors/slips';
import { describeMail } from '@consign/domain/mail/schemas';
import { facts } from '@consign/domain/text/facts';

import { call } from '@app/api/client';
import { useApi, useApiMutation } from '@app/api/hooks';
import { Banner } from '@app/components/Banner/Banner';
import { confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { LongList } from '@app/components/LongList/LongList';
import { ModalScreen } from '@app/components/Modal/ModalScreen';
import { Row } from '@app/components/Row/Row';
import { toastError } from '@app/components/Toast/toast';
import { printPdf } from '@app/device/print';
import { useMailState } from '@app/features/receipts/hooks/useMailState';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import type { ScreenProps } from '@app/navigation/params';

const onError = toastError;

function Actions({ slip }: { slip: ConsignorSlip }): JSX.Element {
  const params = { id: slip.id };
  const { timeZone } = useShop();
  const mail = useMailState(slip.mail);
  const send = useApiMutation(sendSlip);
  const undo = useApiMutation(undoSlip);
  const print = useMutation({
    mutationFn: () => call(getSlipPdf, { params }).then(printPdf),
    onError,
  });

  async function askToUndo() {
    const sure = await confirm({
      title: i18n.t('Put these pieces back on sale?'),
      message: i18n.t('The slip stays on record, marked as cancelled.'),
      confirmLabel: i18n.t('Put back in stock'),
    });
    if (sure) undo.mutate({ params }, { onError });
  }

  return (
    <>
      {slip.undoneAt && (
        <Banner
          message={i18n.t(
            'Cancelled on {day}: these pieces went back on sale.',
            { day: i18n.instant(slip.undoneAt, timeZone) },
          )}
        />
      )}
      <Group footer={mail ? describeMail(i18n, mail) : undefined}>
        <Row
          label={i18n.t('Print the slip')}
          icon="print"
          tone="tint"
          busy={print.isPending}
          onPress={() => print.mutate()}
        />
        <Row
          label={mail ? i18n.t('E-mail it again') : i18n.t('E-mail it')}
          icon="email"
          tone="tint"
          busy={send.isPending}
          onPress={() => send.mutate({ params }, { onError })}
        />
        {slip.kind === 'return' && !slip.undoneAt && (
          <Row
            label={i18n.t('Undo this return')}
            icon="retry"
            tone="danger"
            busy={undo.isPending}
            onPress={askToUndo}
          />
        )}
      </Group>
    </>
  );
}

export function SlipScreen({ route }: ScreenProps<'Slip'>): JSX.Element {
  const query = useApi(getSlip, { params: { id: route.params.id } });
  const slip = query.data;
  const count = slip?.pieces.length ?? 0;
  return (
    <ModalScreen
      title={slip ? slipTitle(i18n, slip) : ''}
      scroll={false}
      cancelLabel={i18n.t('Done')}
    >
      <LongList
        data={slip?.pieces}
        query={query}
        header={slip && <Actions slip={slip} />}
        caption={
          slip?.kind === 'return' && !slip.undoneAt
            ? i18n.t(
                '{count, plural, one {# piece given back} other {# pieces given back}}',
                { count },
              )
            : i18n.t('{count, plural, one {# piece} other {# pieces}}', {
                count,
              })
        }
        keyOf={piece => piece.id}
        renderRow={({ title, sku, brand, size, price }) => (
          <Row
            label={title}
            detail={facts(sku, brand, size)}
            value={i18n.money(price)}
          />
        )}
        empty={{ message: i18n.t('Nothing is recorded for this.') }}
      />
    </ModalScreen>
  );
}
