import type { JSX } from 'react';

import { endPopUp } from '@consign/domain/pop-ups/routes';
import type { PopUp } from '@consign/domain/pop-ups/schemas';
import { counted } from '@consign/domain/text/words';
import { formatDay } from '@consign/domain/time/format';

import { useApiMutation } from '@app/api/hooks';
import { confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { toastError } from '@app/components/Toast/toast';
import { useSession } from '@app/features/session/hooks/useSession';

const statusNames = { planned: 'Planned', open: 'Open', ended: 'Ended' };

function noteOn({
  status,
  out,
  relabelled,
  hostName,
}: PopUp): string | undefined {
  if (status === 'ended' && out > 0) {
    return `${counted(out, 'piece')} in an unfinished sale will come back unless it is paid.`;
  }
  if (status !== 'open' || relabelled === 0) return undefined;
  return `${counted(relabelled, 'piece')} got a new SKU. Print their labels at ${hostName}.`;
}

export function PopUpGroup({ popUp }: { popUp: PopUp }): JSX.Element {
  const { shop, isOwner } = useSession();
  const end = useApiMutation(endPopUp);
  const planned = popUp.status === 'planned';

  async function askToEnd() {
    const agreed = await confirm({
      title: planned ? 'Call off this pop-up?' : 'Take back the rest?',
      message: `Pieces that have not sold will be on sale at ${popUp.lenderName} only.`,
      confirmLabel: planned ? 'Call off' : 'Take back',
    });
    if (agreed)
      await end.mutateAsync({ params: { id: popUp.id } }).catch(toastError);
  }

  return (
    <Group footer={noteOn(popUp)}>
      <Row
        icon="popUp"
        iconColor="teal"
        label={
          popUp.hostId === shop.id
            ? `From ${popUp.lenderName}`
            : `At ${popUp.hostName}`
        }
        detail={`${formatDay(popUp.from)} to ${formatDay(popUp.to)}`}
        value={statusNames[popUp.status]}
      />
      <Row
        label={counted(popUp.pieces, 'piece')}
        value={
          planned ? undefined : `${popUp.sold} sold | ${popUp.out} still lent`
        }
      />
      {isOwner && popUp.status !== 'ended' && (
        <Row
          label={planned ? 'Call off' : 'Take back the rest'}
          tone="tint"
          busy={end.isPending}
          onPress={askToEnd}
        />
      )}
    </Group>
  );
}
