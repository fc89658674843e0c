import type { JSX } from 'react';

import { useMutation } from '@tanstack/react-query';

import { canReach } from '@consign/caisse-ap/client';
import { clearCardDevice } from '@consign/domain/card-devices/routes';
import type { CardDevice } from '@consign/domain/card-devices/schemas';
import { formatMoney } from '@consign/domain/money/format';

import { errorMessage } from '@app/api/errors';
import { useApiMutation } from '@app/api/hooks';
import { Banner } from '@app/components/Banner/Banner';
import { confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { toastError } from '@app/components/Toast/toast';
import { connect } from '@app/device/socket';
import { go } from '@app/navigation/navigate';

import { bridgeReachesTerminal } from '../bridge-jobs';
import { whyUnusable } from '../till-device';

async function testDevice({
  id,
  name,
  link,
  host,
  port,
}: CardDevice): Promise<void> {
  const reached =
    link === 'bridge'
      ? await bridgeReachesTerminal(id)
      : await canReach(connect, { host, port });
  if (reached) return;
  throw new Error(
    `${name} does not answer. Check that it is on, that it is on the shop’s network, and that its IP address has not changed.`,
  );
}

/** For a Caisse-AP device: tests the line or, while it is busy, clears it. */
export function ConnectionGroup({
  device,
}: {
  device: CardDevice;
}): JSX.Element | null {
  const { id, name, busyWith } = device;
  const test = useMutation({ mutationFn: testDevice });
  const clear = useApiMutation(clearCardDevice);

  async function askToClear() {
    const sure = await confirm({
      title: `Is ${name} back on its start screen?`,
      message:
        'If it still shows the amount, press its red key first. A late approval will still be recorded.',
      confirmLabel: 'Clear it',
    });
    const body = { paymentId: busyWith?.paymentId };
    if (sure) clear.mutate({ params: { id }, body }, { onError: toastError });
  }

  if (busyWith) {
    return (
      <Group
        caption="Busy"
        footer="It takes no new payment until it answers or is cleared."
      >
        <Row
          label="Payment that it may still show"
          value={formatMoney(busyWith.amount)}
          onPress={() => go('Payment', { saleId: busyWith.saleId })}
        />
        <Row
          label="Clear the device"
          tone="tint"
          busy={clear.isPending}
          onPress={askToClear}
        />
      </Group>
    );
  }
  if (whyUnusable(device)) return null;
  return (
    <>
      <Group footer="The test charges nothing.">
        <Row
          label="Test the connection"
          tone="tint"
          busy={test.isPending}
          onPress={() => test.mutate(device)}
        />
      </Group>
      {test.isSuccess && (
        <Banner
          tone="success"
          icon="done"
          message={`${name} answers. It is ready for payments.`}
        />
      )}
      {test.isError && (
        <Banner tone="danger" message={errorMessage(test.error)} />
      )}
    </>
  );
}
