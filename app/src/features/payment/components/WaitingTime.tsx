import { type JSX, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@app/components/Text/Text';
import { i18n } from '@app/language/i18n';
import { space } from '@app/theme/metrics';

/** Counts on this device's clock, which may differ from the server's. */
export function WaitingTime(): JSX.Element {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const start = Date.now();
    const tick = () => setSeconds(Math.round((Date.now() - start) / 1000));
    const timer = setInterval(tick, 1000);
    return () => clearInterval(timer);
  }, []);
  const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return (
    <Text variant="callout" color="secondary" centered style={styles.time}>
      {i18n.t('Waiting {time}', { time })}
    </Text>
  );
}

const styles = StyleSheet.create({
  time: {
    marginTop: -space.l,
    marginBottom: space.l,
    fontVariant: ['tabular-nums'],
  },
});
