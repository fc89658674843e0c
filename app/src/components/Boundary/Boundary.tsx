import { StyleSheet } from 'react-native';
import type { JSX, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { errorMessage } from '@app/api/errors';
import { Box } from '@app/device/bare-views';
import { i18n } from '@app/language/i18n';
import { usePalette } from '@app/theme/usePalette';

import { Group } from '../Group/Group';
import { Notice } from '../Notice/Notice';

function Crashed({ error, resetErrorBoundary }: FallbackProps): JSX.Element {
  return (
    <Box
      role="alert"
      style={[styles.page, { backgroundColor: usePalette().page }]}
    >
      <Group footer={errorMessage(error)}>
        <Notice
          icon="error"
          title={i18n.t('This screen ran into a problem')}
          message={i18n.t(
            'What was saved is safe. If it happens again, close the app and open it again.',
          )}
          action={{ label: i18n.t('Try again'), onPress: resetErrorBoundary }}
        />
      </Group>
    </Box>
  );
}

/** Keeps one screen's crash from taking down the rest. */
export function Boundary({ children }: { children: ReactNode }): JSX.Element {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center' },
});
