import { type ComponentRef, type JSX, memo, useRef } from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import { hasGoods, isEmpty } from '@consign/domain/till/cart';

import { Deferred } from '@app/components/Deferred/Deferred';
import { Group } from '@app/components/Group/Group';
import { Notice } from '@app/components/Notice/Notice';
import { Row } from '@app/components/Row/Row';
import { i18n } from '@app/language/i18n';
import { useAppSelector } from '@app/store/hooks';
import { space } from '@app/theme/metrics';

import { usePieceNote } from '../hooks/usePieceNote';
import type { OpenPopup } from '../popups';

import { CartLine } from './CartLine';
import { CartOptions } from './CartOptions';
import { VoucherLine } from './VoucherLine';

interface Props {
  open: OpenPopup;
  /** True beside the search results, which offer a piece with no label themselves. */
  beside?: boolean;
}

/** A line of three rows of text and the gap under the group. */
const LAST_LINE_ROOM = 110;

export const CartList = memo(function List({
  open,
  beside,
}: Props): JSX.Element {
  const cart = useAppSelector(state => state.till.cart);
  const parked = useAppSelector(state => state.till.parked.length);
  const noteOf = usePieceNote();
  const list = useRef<ComponentRef<typeof ScrollView>>(null);
  const shown = useRef(0);
  const count = cart.pieces.length;

  // The newest line stays in sight, with as much as fits of what follows it.
  function followNewLine({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const y = layout.y + layout.height - LAST_LINE_ROOM;
    if (count > shown.current)
      list.current?.scrollTo({ y: Math.max(y, 0), animated: false });
    shown.current = count;
  }

  return (
    <ScrollView
      ref={list}
      role="region"
      aria-label={i18n.t('Cart')}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      <View onLayout={followNewLine}>
        <Group
          caption={
            count > 0
              ? i18n.t('{count, plural, one {# piece} other {# pieces}}', {
                  count,
                })
              : undefined
          }
        >
          {cart.pieces.map(piece => (
            <CartLine
              key={piece.item.id}
              piece={piece}
              note={noteOf(piece.item)}
              open={open}
            />
          ))}
          {cart.vouchers.map(voucher => (
            <VoucherLine key={voucher.id} voucher={voucher} />
          ))}
          {!hasGoods(cart) && (
            <Notice
              icon="scan"
              title={i18n.t('The cart is empty')}
              message={i18n.t('Scan a label, or search for a piece.')}
            />
          )}
        </Group>
      </View>
      <Deferred>
        {(!isEmpty(cart) || cart.customer) && (
          <CartOptions cart={cart} open={open} />
        )}
      </Deferred>
      {!hasGoods(cart) && (parked > 0 || !beside) && (
        <Group>
          {parked > 0 && (
            <Row
              label={i18n.t('Parked carts')}
              value={String(parked)}
              onPress={() => open({ name: 'parked' })}
            />
          )}
          {!beside && (
            <Row
              label={i18n.t('Sell a piece with no label')}
              tone="tint"
              onPress={() => open({ name: 'new-piece' })}
            />
          )}
        </Group>
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: { paddingTop: space.s },
});
