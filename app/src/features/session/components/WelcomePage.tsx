import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import type { JSX, ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconSquare } from '@app/components/Icon/IconSquare';
import { Text } from '@app/components/Text/Text';
import type { IconName } from '@app/theme/icons';
import { space } from '@app/theme/metrics';

interface Props {
  title: string;
  message: string;
  icon?: IconName;
  children?: ReactNode;
}

/** The shell of every page that shows before a shop does. */
export function WelcomePage({
  title,
  message,
  icon = 'label',
  children,
}: Props): JSX.Element {
  return (
    <SafeAreaView style={styles.fill}>
      <KeyboardAvoidingView
        behavior={Platform.OS === 'web' ? undefined : 'padding'}
        style={styles.fill}
      >
        <ScrollView
          role="main"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={styles.heading}>
            <IconSquare name={icon} color="blue" size={64} />
            <Text role="heading" variant="largeTitle" centered>
              {title}
            </Text>
            <Text variant="callout" color="secondary" centered>
              {message}
            </Text>
          </View>
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 460,
    paddingVertical: space.xl,
  },
  heading: {
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.xxl,
    paddingBottom: space.xl,
  },
});
