import {
  type ComponentProps,
  type JSX,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import type { MailState } from '@consign/domain/mail/schemas';
import { isPaid, transfersOf } from '@consign/domain/sales/transfers';

import { Banner } from '@app/components/Banner/Banner';
import { Button } from '@app/components/Button/Button';
import { ButtonRow } from '@app/components/Button/ButtonRow';
import { KeyButton } from '@app/features/payment/components/KeyButton';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';
import { radius, space } from '@app/theme/metrics';

import { useOpenDrawer } from '../hooks/useOpenDrawer';
import { usePrinter } from '../hooks/usePrinter';
import { type ReceiptProps, useReceiptPrint } from '../hooks/useReceiptPrint';
import { served } from '../slice';

import { EmailReceiptPopup } from './EmailReceiptPopup';
import { MailNote } from './MailNote';

function movedCash({ sale, refundId }: ReceiptProps): boolean {
  const transfers = refundId
    ? transfersOf(sale).filter(each => each.id === refundId)
    : // The cash part of a split opened it when it was taken.
      sale.payments.slice(-1);
  return transfers.some(
    each => each.method === 'cash' && isPaid(each) && each.amount > 0,
  );
}

function Actions(props: ReceiptProps): JSX.Element {
  const { sale, refundId, justPaid } = props;
  const dispatch = useAppDispatch();
  const printer = usePrinter();
  const openDrawer = useOpenDrawer();
  const lastServedId = useAppSelector(state => state.receipts.lastServedId);
  const { print, printing, problem } = useReceiptPrint(props);
  const [asking, setAsking] = useState(false);
  const [mail, setMail] = useState<MailState | null>(null);
  const direct = printer.via !== 'system';

  const serve = useEffectEvent(() => {
    const id = refundId ?? sale.id;
    // A reload of the last screen must not open the drawer again.
    if (lastServedId === id || !(direct || printer.printsEverySale)) return;
    dispatch(served(id));
    if (movedCash(props)) openDrawer();
    if (printer.printsEverySale) void print();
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
    <View style={styles.actions}>
      {problem && (
        <View style={styles.problem}>
          <Banner
            flush
            message={`Not printed. ${problem}`}
            action={
              direct
                ? { label: 'Use PDF', onPress: () => print({ system: true }) }
                : undefined
            }
          />
        </View>
      )}
      {mail && <MailNote mail={mail} />}
      <ButtonRow>
        {action(
          {
            icon: 'print',
            label: 'Print',
            busy: printing,
            onPress: () => print(),
          },
          'F7',
        )}
        {action(
          { icon: 'email', label: 'E-mail', onPress: () => setAsking(true) },
          'F10',
        )}
      </ButtonRow>
      {asking && (
        <EmailReceiptPopup
          sale={sale}
          refundId={refundId}
          onQueued={setMail}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
}

/** Print and E-mail, for a paid sale or refund. Nothing here can change either. */
export function ReceiptActions(props: ReceiptProps): JSX.Element {
  return <Actions key={props.refundId ?? props.sale.id} {...props} />;
}

const styles = StyleSheet.create({
  actions: { gap: space.s },
  problem: { borderRadius: radius.group, overflow: 'hidden' },
});
