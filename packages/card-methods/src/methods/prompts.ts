import type { Translator } from '@consign/domain/language/translator';

import type { DevicePrompts } from '../card-method';

// Whole sentences for each kind of device, since French does not build them as English does.

export const terminalPrompts = (i18n: Translator): DevicePrompts => ({
  sending: i18n.t('Sending the amount to the terminal.'),
  notConnected: i18n.t('The terminal is not connected'),
  unreachable: i18n.t('The terminal cannot be reached'),
  ifUnreachable: i18n.t('Check that it is on and connected.'),
  refusedRequest: i18n.t('The terminal refused the request'),
  stopIt: i18n.t('Stop it on the terminal'),
  look: i18n.t(
    'Look at the terminal. If it still shows the amount, press its red key first.',
  ),
  mayStillShow: i18n.t('If the terminal still shows it, press its red key.'),
});

export const readerPrompts = (
  i18n: Translator,
  hasRedKey: boolean,
): DevicePrompts => ({
  sending: i18n.t('Sending the amount to the reader.'),
  notConnected: i18n.t('The reader is not connected'),
  unreachable: i18n.t('The reader cannot be reached'),
  ifUnreachable: i18n.t('Check that it is on and connected.'),
  refusedRequest: i18n.t('The reader refused the request'),
  stopIt: i18n.t('Stop it on the reader'),
  look: hasRedKey
    ? i18n.t(
        'Look at the reader. If it still shows the amount, press its red key first.',
      )
    : i18n.t(
        'Look at the reader. If it still shows the amount, cancel it there first.',
      ),
  mayStillShow: hasRedKey
    ? i18n.t('If the reader still shows it, press its red key.')
    : i18n.t('If the reader still shows it, cancel it there.'),
});

export const paymentAppPrompts = (i18n: Translator): DevicePrompts => ({
  sending: i18n.t('Sending the amount to the payment app.'),
  notConnected: i18n.t('The payment app is not connected'),
  unreachable: i18n.t('The payment app did not open'),
  ifUnreachable: i18n.t('Check that it is installed on this phone.'),
  refusedRequest: i18n.t('The payment app refused the request'),
  stopIt: i18n.t('Stop it on the payment app'),
  look: i18n.t(
    'Look at the payment app. If it still shows the amount, cancel it there first.',
  ),
  mayStillShow: i18n.t('If the payment app still shows it, cancel it there.'),
});
