import type { JSX } from 'react';

import { endPopUp } from '@consign/domain/pop-ups/routes';
import type { PopUp } from '@consign/domain/pop-ups/schemas';

import { useApiMutation } from '@app/api/hooks';
import { confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { toastError } from '@app/components/Toast/toast';
import { useSession } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

const statusNames = () => ({
  planned: i18n.t('Planned'),
  open: i18n.t({ id: 'Open (a pop-up)', message: 'Open' }),
  ended: i18n.t('Ended'),
});

function noteOn({
  status,
  out,
  relabelled,
  hostName,
}: PopUp): string | undefined {
  if (status === 'ended' && out > 0) {
    return i18n.t(
      '{count, plural, one {# piece in an unfinished sale will come back unless it is paid.} other {# pieces in an unfinished sale will come back unless it is paid.}}',
      { count: out },
    );
  }
  if (status !== 'open' || relabelled === 0) return undefined;
  return i18n.t(
    '{count, plural, one {# piece} other {# pieces}} got a new SKU. Print their labels at {shop}.',
    { count: relabelled, shop: hostName },
  );
}

export function PopUpGroup({ popUp }: { popUp: PopUp }): JSX.Element {
  const { shop, isOwner } = useSession();
  const end = useApiMutation(endPopUp);
  const planned = popUp.status === 'planned';

  async function askToEnd() {
    const agreed = await confirm({
      title: planned
        ? i18n.t('Call off this pop-up?')
        : i18n.t('Take back the rest?'),
      message: i18n.t(
        'Pieces that have not sold will be on sale at {shop} only.',
        { shop: popUp.lenderName },
      ),
      confirmLabel: planned ? i18n.t('Call off') : i18n.t('Take back'),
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
            ? i18n.t('From {shop}', { shop: popUp.lenderName })
            : i18n.t('At {shop}', { shop: popUp.hostName })
        }
        detail={i18n.t('{firstDay} to {lastDay}', {
          firstDay: i18n.day(popUp.from),
          lastDay: i18n.day(popUp.to),
        })}
        value={statusNames()[popUp.status]}
      />
      <Row
        label={i18n.t('{count, plural, one {# piece} other {# pieces}}', {
          count: popUp.pieces,
        })}
        onPress={() => go('PopUpPieces', { id: popUp.id })}
        value={
          planned
            ? undefined
            : i18n.t('{sold} sold | {out} still lent', {
                sold: popUp.sold,
                out: popUp.out,
              })
        }
      />
      {isOwner && popUp.status !== 'ended' && (
        <Row
          label={planned ? i18n.t('Call off') : i18n.t('Take back the rest')}
          tone="tint"
          busy={end.isPending}
          onPress={askToEnd}
        />
      )}
    </Group>
  );
}
