import { type JSX, useState } from 'react';
import { StyleSheet } from 'react-native';

import { methodName } from '@consign/domain/sales/methods';
import type { OtherTender } from '@consign/domain/till/payment-plan';

import { Button } from '@app/components/Button/Button';
import { Icon } from '@app/components/Icon/Icon';
import { Text } from '@app/components/Text/Text';
import { Box } from '@app/device/bare-views';
import { keys } from '@app/device/function-keys';
import { useShortcuts } from '@app/device/keyboard';
import { i18n } from '@app/language/i18n';
import { space, TARGET } from '@app/theme/metrics';

import { ReferencePopup } from './OtherTenderPopup';

interface Props {
  tender: OtherTender;
  onChange: (tender: OtherTender) => void;
}

/** Names the further tender that Pay will take, where cash shows what is handed over. */
export function ChosenTender({ tender, onChange }: Props): JSX.Element {
  const [typing, setTyping] = useState(false);
  useShortcuts({
    [keys.tendered]: () => setTyping(tender.method !== 'consignor_balance'),
  });

  if (tender.method === 'consignor_balance') {
    return (
      <Box style={styles.line}>
        <Icon name="consignor" />
        <Text variant="subhead" bold style={styles.name}>
          {i18n.t('{name} has {amount} to spend', {
            name: tender.name,
            amount: i18n.money(tender.funds),
          })}
        </Text>
      </Box>
    );
  }
  return (
    <Box style={styles.line}>
      <Icon name={tender.method} />
      <Text variant="subhead" bold style={styles.name}>
        {methodName(i18n, tender.method)}
      </Text>
      <Button
        kind="plain"
        label={tender.reference ?? i18n.t('Add a reference')}
        style={styles.reference}
        onPress={() => setTyping(true)}
      />
      {typing && (
        <ReferencePopup
          tender={tender}
          onTender={onChange}
          onClose={() => setTyping(false)}
        />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: TARGET,
  },
  name: { flex: 1 },
  reference: { maxWidth: '65%' },
});
