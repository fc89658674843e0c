import {
  type ComponentProps,
  type JSX,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import type { MailState } from '@consign/domain/mail/schemas';

import { Banner } from '@app/components/Banner/Banner';
import { Button } from '@app/components/Button/Button';
import { ButtonRow } from '@app/components/Button/ButtonRow';
import { KeyButton } from '@app/features/payment/components/KeyButton';
import { keys } from '@app/features/payment/shortcuts';
import { i18n } from '@app/language/i18n';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';
import { radius, space } from '@app/theme/metrics';

import { type ReceiptProps, useReceiptPrint } from '../hooks/useReceiptPrint';
import { served, tillPrinter } from '../slice';

import { EmailReceiptPopup } from './EmailReceiptPopup';
import { MailNote } from './MailNote';

function Actions(props: ReceiptProps): JSX.Element {
  const { sale, refundId, justPaid } = props;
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
    <View style={styles.actions}>
      {problem && (
        <View style={styles.problem}>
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
        </View>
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
