import type { JSX, ReactNode } from 'react';

import { errorMessage, NotKnownYet } from '@app/api/errors';
import { useOnline } from '@app/api/online';
import { Banner } from '@app/components/Banner/Banner';
import { Button } from '@app/components/Button/Button';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { BottomBar } from '@app/components/Screen/BottomBar';
import { Screen } from '@app/components/Screen/Screen';
import { i18n } from '@app/language/i18n';

interface Props {
  fileName: string;
  onPick: () => unknown;
  saving: { isPending: boolean; error: Error | null };
  button: {
    label: string;
    disabled: boolean;
    busy: boolean;
    onPress: () => unknown;
  };
  children: ReactNode;
}

/** A chosen file's preview, above the button that imports it. */
export function ImportScreen({
  fileName,
  onPick,
  saving,
  button,
  children,
}: Props): JSX.Element {
  const online = useOnline();
  // The screen has a banner of its own for a write whose reply was lost.
  const failure = saving.error instanceof NotKnownYet ? null : saving.error;
  return (
    <Screen
      bottom={
        <>
          {!online && (
            <Banner
              flush
              icon="offline"
              message={i18n.t('Importing needs a connection')}
            />
          )}
          {online && failure && (
            <Banner flush tone="danger" message={errorMessage(failure)} />
          )}
          <BottomBar>
            <Button
              {...button}
              disabled={!online || button.disabled}
              busy={saving.isPending || button.busy}
            />
          </BottomBar>
        </>
      }
    >
      <Group>
        <Row
          label={i18n.t('File')}
          value={fileName}
          disabled={saving.isPending}
          onPress={onPick}
        />
      </Group>
      {children}
    </Screen>
  );
}
