import type { JSX } from 'react';

import { useMutation } from '@tanstack/react-query';

import { canReach } from '@consign/caisse-ap/client';
import { linkRules } from '@consign/domain/card-devices/links';
import { clearCardDevice } from '@consign/domain/card-devices/routes';
import type { CardDevice } from '@consign/domain/card-devices/schemas';

import { errorMessage } from '@app/api/errors';
import { useApiMutation } from '@app/api/hooks';
import { Banner } from '@app/components/Banner/Banner';
import { confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { toastError } from '@app/components/Toast/toast';
import { connect } from '@app/device/socket';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

import { bridgeReachesTerminal } from '../bridge-jobs';
import { obstacleHere } from '../till-device';

async function testDevice({
  id,
  name,
  link,
  host,
  port,
}: CardDevice): Promise<void> {
  const reached = linkRules[link].bridged
    ? await bridgeReachesTerminal(id)
    : await canReach(connect, { host, port });
  if (reached) return;
  throw new Error(
    i18n.t(
      '{name} does not answer. Check that it is on, that it is on the shop’s network, and that its IP address has not changed.',
      { name },
    ),
  );
}

/** For a Caisse-AP device: tests the line or, while it is busy, clears it. */
export function ConnectionGroup({
  device,
  usedHere,
}: {
  device: CardDevice;
  usedHere: boolean;
}): JSX.Element | null {
  const { id, name, busyWith } = device;
  const test = useMutation({ mutationFn: testDevice });
  const clear = useApiMutation(clearCardDevice);

  async function askToClear() {
    const sure = await confirm({
      title: i18n.t('Is {name} back on its start screen?', { name }),
      message: i18n.t(
        'If it still shows the amount, press its red key first. A late approval will still be recorded.',
      ),
      confirmLabel: i18n.t('Clear it'),
    });
    const body = { paymentId: busyWith?.paymentId };
    if (sure) clear.mutate({ params: { id }, body }, { onError: toastError });
  }

  if (busyWith) {
    return (
      <Group
        caption={i18n.t('Busy')}
        footer={i18n.t(
          'It takes no new payment until it answers or is cleared.',
        )}
      >
        <Row
          label={i18n.t('Payment that it may still show')}
          value={i18n.money(busyWith.amount)}
          onPress={() => go('Payment', { saleId: busyWith.saleId })}
        />
        <Row
          label={i18n.t('Clear the device')}
          tone="tint"
          busy={clear.isPending}
          onPress={askToClear}
        />
      </Group>
    );
  }
  if (obstacleHere(device)) return null;
  return (
    <>
      <Group footer={i18n.t('The test charges nothing.')}>
        <Row
          label={i18n.t('Test the connection')}
          tone="tint"
          busy={test.isPending}
          onPress={() => test.mutate(device)}
        />
      </Group>
      {test.isSuccess && (
        <Banner
          tone="success"
          icon="done"
          message={
            usedHere
              ? i18n.t('{name} answers. It is ready for payments.', { name })
              : i18n.t(
                  '{name} answers, but this till does not use it. To change that, tap “Use it on this till”.',
                  { name },
                )
          }
        />
      )}
      {test.isError && (
        <Banner tone="danger" message={errorMessage(test.error)} />
      )}
    </>
  );
}
