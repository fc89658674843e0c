import type { JSX } from 'react';

import { useMutation } from '@tanstack/react-query';

import { confirm } from '@app/components/Dialog/dialogs';
import { Row } from '@app/components/Row/Row';
import { toastError } from '@app/components/Toast/toast';
import { openPracticeShop } from '@app/features/session/practice-shop';
import { i18n } from '@app/language/i18n';

/** Most servers give a practice shop only to someone who is signed in. */
export function PracticeRow(): JSX.Element {
  const { mutate, isPending } = useMutation({
    mutationFn: openPracticeShop,
    onError: error => toastError(error),
  });
  async function ask() {
    const sure = await confirm({
      title: i18n.t('Open a practice shop?'),
      message: i18n.t(
        'Nothing in it is real. To come back to your shop, leave it and sign in again: nothing on this device is lost.',
      ),
      confirmLabel: i18n.t('Start practising'),
    });
    if (sure) mutate();
  }
  return (
    <Row
      label={i18n.t('Try a practice shop')}
      icon="practice"
      iconColor="orange"
      busy={isPending}
      onPress={ask}
    />
  );
}
