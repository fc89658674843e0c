import {
  type ComponentProps,
  type JSX,
  memo,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';

import type { MailState } from '@consign/domain/mail/schemas';
import { giftCardsOf } from '@consign/domain/receipts/rules';
import type { Sale } from '@consign/domain/sales/schemas';

import { Banner } from '@app/components/Banner/Banner';
import { Button } from '@app/components/Button/Button';
import { ButtonRow } from '@app/components/Button/ButtonRow';
import { KeyButton } from '@app/components/Button/KeyButton';
import { Block } from '@app/components/Group/Block';
import { Group } from '@app/components/Group/Group';
import { Popup } from '@app/components/Modal/Popup';
import { Row } from '@app/components/Row/Row';
import { Box } from '@app/device/bare-views';
import { keys } from '@app/device/function-keys';
import { i18n } from '@app/language/i18n';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';
import { radius, space } from '@app/theme/metrics';

import { type ReceiptProps, useReceiptPrint } from '../hooks/useReceiptPrint';
import { served, tillPrinter } from '../slice';

import { EmailReceiptPopup } from './EmailReceiptPopup';
import { MailNote } from './MailNote';

function Actions(props: ReceiptProps): JSX.Element {
  const { sale, refundId, voucherId, justPaid } = props;
  const dispatch = useAppDispatch();
  const printer = useAppSelector(tillPrinter);
  const lastServedId = useAppSelector(state => state.receipts.lastServedId);
  const { print, printing, problem } = useReceiptPrint(props);
  const [asking, setAsking] = useState(false);
  const [mail, setMail] = useState<MailState | null>(null);
  const direct = printer.via !== 'system';

  const serve = useEffectEvent(() => {
    const id = refundId ?? sale.id;
    // Coming back to the last screen must not print again.
    if (lastServedId === id || !printer.printsEverySale) return;
    dispatch(served(id));
    void print();
  });
  useEffect(() => {
    if (justPaid) serve();
  }, [justPaid]);

  // Keys are for the till's last screen: a sale's page may show several of these.
  const action = (button: ComponentProps<typeof Button>, key: string) =>
    justPaid ? (
      <KeyButton kind="secondary" shortcut={key} {...button} />
    ) : (
      <Button kind="secondary" {...button} />
    );

  return (
    <Box style={styles.actions}>
      {problem && (
        <Box style={styles.problem}>
          <Banner
            flush
            message={problem}
            action={
              direct
                ? {
                    label: i18n.t('Use PDF'),
                    onPress: () => print({ system: true }),
                  }
                : undefined
            }
          />
        </Box>
      )}
      {mail && <MailNote mail={mail} />}
      <ButtonRow>
        {action(
          {
            icon: 'print',
            label: i18n.t('Print'),
            busy: printing,
            onPress: () => print(),
          },
          keys.print,
        )}
        {action(
          {
            icon: 'email',
            label: i18n.t('E-mail'),
            onPress: () => setAsking(true),
          },
          keys.email,
        )}
      </ButtonRow>
      {asking && (
        <EmailReceiptPopup
          sale={sale}
          subject={{ refundId, voucherId }}
          onQueued={setMail}
          onClose={() => setAsking(false)}
        />
      )}
    </Box>
  );
}

/** A gift card has a slip of its own, since it is given away without the receipt. */
function GiftCards({ sale }: { sale: Sale }): JSX.Element | null {
  const [open, setOpen] = useState(false);
  const cards = giftCardsOf(sale);
  if (cards.length === 0) return null;
  const count = cards.length;
  return (
    <>
      <Button
        kind="secondary"
        icon="giftCard"
        label={i18n.t(
          '{count, plural, one {Hand over the gift card} other {Hand over # gift cards}}',
          { count },
        )}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Popup title={i18n.t('Gift card')} onClose={() => setOpen(false)}>
          {cards.map(({ id, balance, code }) => (
            <Box key={id}>
              <Group>
                <Row label={i18n.money(balance)} value={`…${code.slice(-4)}`} />
              </Group>
              <Block>
                <Actions sale={sale} voucherId={id} />
              </Block>
            </Box>
          ))}
        </Popup>
      )}
    </>
  );
}

/** Print and E-mail, for a paid sale or refund. Nothing here can change either. */
export const ReceiptActions = memo(function Receipt(
  props: ReceiptProps,
): JSX.Element {
  const { sale, refundId } = props;
  return (
    <Box key={refundId ?? sale.id} style={styles.actions}>
      {!refundId && <GiftCards sale={sale} />}
      <Actions {...props} />
    </Box>
  );
});

const styles = StyleSheet.create({
  actions: { gap: space.s },
  problem: { borderRadius: radius.group, overflow: 'hidden' },
});
