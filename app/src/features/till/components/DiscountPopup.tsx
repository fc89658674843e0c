import { type JSX, useState } from 'react';

import { cents, percent } from '@consign/domain/api/fields';
import {
  aboveCeiling,
  discountOn,
  offerPrice,
  shopsPart,
} from '@consign/domain/sales/pricing';
import type { Discount } from '@consign/domain/sales/requests';
import { priceOf, withDiscount } from '@consign/domain/till/cart';

import { Button } from '@app/components/Button/Button';
import { ButtonRow } from '@app/components/Button/ButtonRow';
import { Block } from '@app/components/Group/Block';
import { Group } from '@app/components/Group/Group';
import { NumberRow } from '@app/components/Input/NumberRow';
import { Popup } from '@app/components/Modal/Popup';
import { optionsOf } from '@app/components/Picker/option';
import { Row } from '@app/components/Row/Row';
import { SwitchRow } from '@app/components/Row/SwitchRow';
import { Segments } from '@app/components/Segments/Segments';
import { hasKeyboard } from '@app/device/keyboard';
import { useSession } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { tillActions } from '../slice';

interface Props {
  /** Null for the whole cart. */
  itemId: string | null;
  onClose: () => void;
}

type Unit = 'percent' | 'amount' | 'price';

const units = () =>
  optionsOf({
    percent: i18n.t('Percent'),
    amount: i18n.t('Amount'),
    price: i18n.t('Agreed price'),
  });
const fieldNames = () => ({
  percent: i18n.t('Percent off'),
  amount: i18n.t('Amount off'),
  price: i18n.t('The customer pays'),
});

function typedAs(discount: Discount | null | undefined): [Unit, number | null] {
  if (!discount) return ['percent', null];
  if ('percent' in discount) return ['percent', discount.percent];
  return 'amount' in discount
    ? ['amount', discount.amount]
    : ['price', discount.price];
}

function discountOf(
  unit: Unit,
  value: number,
  bearers: Pick<Discount, 'borneBy' | 'borneByShop'>,
): Discount | null {
  if (unit === 'price') return { price: value, ...bearers };
  if (value === 0) return null;
  return unit === 'percent'
    ? { percent: value, ...bearers }
    : { amount: value, ...bearers };
}

const sharedHint = (borneByShop: number) =>
  borneByShop > 0
    ? i18n.t(
        'Otherwise the shop bears {amount}, and the consignor shares the rest.',
        {
          amount: i18n.money(borneByShop),
        },
      )
    : i18n.t('Otherwise the consignor shares it.');

const USUAL_PERCENTS = [10, 20, 30, 50];

export function DiscountPopup({ itemId, onClose }: Props): JSX.Element {
  const dispatch = useAppDispatch();
  const { shop, isOwner } = useSession();
  const cart = useAppSelector(state => state.till.cart);
  const piece = cart.pieces.find(({ item }) => item.id === itemId);
  const given = piece ? piece.discount : cart.discount;
  const [startUnit, start] = typedAs(given);

  const [unit, setUnit] = useState(startUnit);
  const [value, setValue] = useState(start);
  const [shopBears, setShopBears] = useState(given?.borneBy === 'shop');
  const [tried, setTried] = useState(false);

  const before = piece
    ? offerPrice(piece)
    : priceOf(withDiscount(cart, null, null)).total;
  const rule =
    unit === 'percent'
      ? percent
      : cents.max(
          before,
          i18n.t('Cannot be above {amount}', { amount: i18n.money(before) }),
        );
  const checked = rule.safeParse(value);
  const borneBy = shopBears ? 'shop' : 'shared';
  const discount = checked.success
    ? discountOf(unit, checked.data, {
        borneBy,
        borneByShop: given?.borneByShop,
      })
    : null;
  const priced = priceOf(withDiscount(cart, itemId, discount));
  const needsOwner =
    !isOwner && aboveCeiling(priced, shop.staffDiscountCeiling);
  const consigned = (piece ? [piece] : cart.pieces).some(
    ({ item }) => item.ownership === 'consigned',
  );

  function apply(chosen: Discount | null) {
    dispatch(tillActions.discountSet({ itemId, discount: chosen }));
    onClose();
  }
  const save = () => (checked.success ? apply(discount) : setTried(true));

  return (
    <Popup
      title={i18n.t('Discount')}
      saveLabel={i18n.t('Apply')}
      enterSaves
      onSave={save}
      onClose={onClose}
    >
      <Block>
        <Segments
          label={i18n.t('Kind of discount')}
          options={units()}
          value={unit}
          onChange={next => {
            setUnit(next);
            setValue(null);
          }}
        />
        {unit === 'percent' && (
          <ButtonRow>
            {USUAL_PERCENTS.map(usual => (
              <Button
                key={usual}
                kind="secondary"
                label={i18n.percent(usual)}
                onPress={() => setValue(usual)}
              />
            ))}
          </ButtonRow>
        )}
      </Block>
      <Group
        caption={piece?.item.title ?? i18n.t('The whole cart')}
        footer={
          needsOwner
            ? i18n.t(
                'Above {percent}, the owner must approve it on this till.',
                { percent: i18n.percent(shop.staffDiscountCeiling) },
              )
            : undefined
        }
      >
        <NumberRow
          key={unit}
          unit={unit === 'percent' ? unit : 'amount'}
          label={fieldNames()[unit]}
          autoFocus={hasKeyboard || unit !== 'percent'}
          value={value}
          error={tried ? checked.error?.issues[0]?.message : undefined}
          onChange={setValue}
        />
        {consigned && (
          <SwitchRow
            label={i18n.t('The shop bears it')}
            detail={
              shopBears
                ? i18n.t('The consignor gets their full share.')
                : sharedHint(shopsPart(discountOn(before, discount), discount))
            }
            value={shopBears}
            onChange={setShopBears}
          />
        )}
        <Row
          bold
          label={i18n.t('New total')}
          value={i18n.money(priced.total)}
        />
      </Group>
      {given && (
        <Group>
          <Row
            label={i18n.t('Remove discount')}
            tone="danger"
            onPress={() => apply(null)}
          />
        </Group>
      )}
    </Popup>
  );
}
