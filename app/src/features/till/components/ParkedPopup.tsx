import { type JSX, useState } from 'react';

import { isEmpty, totalOf } from '@consign/domain/till/cart';
import { shopTime } from '@consign/domain/time/shop-time';

import { newId } from '@app/api/ids';
import { confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { TextRow } from '@app/components/Input/TextRow';
import { ItemRow } from '@app/components/ItemRow/ItemRow';
import { Popup } from '@app/components/Modal/Popup';
import { Notice } from '@app/components/Notice/Notice';
import { Row } from '@app/components/Row/Row';
import { hasKeyboard } from '@app/device/keyboard';
import { ItemThumbnail } from '@app/features/photos/components/ItemThumbnail';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import type { OpenPopup } from '../popups';
import { tillActions } from '../slice';
import type { ParkedCart } from '../state';

/** Parks the cart under a name, and brings a parked one back. */
export function ParkedPopup({
  open,
  onClose,
}: {
  open: OpenPopup;
  onClose: () => void;
}): JSX.Element {
  const dispatch = useAppDispatch();
  const { timeZone } = useShop();
  const { cart, parked } = useAppSelector(state => state.till);
  const [name, setName] = useState(cart.customer?.name ?? '');
  const [fallback] = useState(() =>
    i18n.t('Cart of {time}', {
      time: shopTime(new Date().toISOString(), timeZone),
    }),
  );
  const canPark = !isEmpty(cart);
  const invitation = canPark
    ? i18n.t('Or swap it for')
    : i18n.t('Tap one to go on with it');

  function park() {
    if (canPark)
      dispatch(
        tillActions.cartParked({ id: newId(), name: name.trim() || fallback }),
      );
    onClose();
  }

  function resume(id: string) {
    park();
    dispatch(tillActions.cartResumed(id));
  }

  async function remove({ id, name: parkedAs }: ParkedCart) {
    const sure = await confirm({
      title: i18n.t('Delete “{name}”?', { name: parkedAs }),
      message: i18n.t('Its pieces stay in stock.'),
      confirmLabel: i18n.t('Delete'),
      destructive: true,
    });
    if (sure) dispatch(tillActions.parkedCartDeleted(id));
  }

  return (
    <Popup
      title={
        canPark
          ? i18n.t({ id: 'Park this cart (title)', message: 'Park this cart' })
          : i18n.t('Parked carts')
      }
      cancelLabel={canPark ? i18n.t('Cancel') : i18n.t('Close')}
      saveLabel={i18n.t({ id: 'Park (save)', message: 'Park' })}
      enterSaves
      onSave={canPark ? park : undefined}
      onClose={onClose}
    >
      {canPark && (
        <Group
          footer={i18n.t(
            'It waits on this till while you serve someone else. Its pieces stay on sale.',
          )}
        >
          <TextRow
            label={i18n.t('Name')}
            kind="name"
            placeholder={fallback}
            maxLength={60}
            autoFocus={hasKeyboard || parked.length === 0}
            value={name}
            onChange={setName}
          />
        </Group>
      )}
      {cart.pieces.length > 0 && !cart.hold && (
        <Group>
          <Row
            icon="hold"
            label={i18n.t('Hold for a customer')}
            detail={i18n.t(
              'For days, on every till, with or without a deposit.',
            )}
            onPress={() => open({ name: 'hold', customer: name.trim() })}
          />
        </Group>
      )}
      {(parked.length > 0 || !canPark) && (
        <Group caption={parked.length > 0 ? invitation : undefined}>
          {parked.map(other => {
            const { pieces } = other.cart;
            return (
              <ItemRow
                key={other.id}
                title={other.name}
                facts={[
                  i18n.t('{count, plural, one {# piece} other {# pieces}}', {
                    count: pieces.length,
                  }),
                  pieces[0]?.item.title,
                ]}
                price={i18n.money(totalOf(other.cart))}
                thumbnail={pieces[0] && <ItemThumbnail item={pieces[0].item} />}
                onPress={() => resume(other.id)}
                action={{
                  icon: 'delete',
                  label: i18n.t('Delete {name}', { name: other.name }),
                  onPress: () => remove(other),
                }}
              />
            );
          })}
          {parked.length === 0 && (
            <Notice
              icon="park"
              message={i18n.t(
                'When a customer steps away, park their cart here and serve the next one.',
              )}
            />
          )}
        </Group>
      )}
    </Popup>
  );
}
