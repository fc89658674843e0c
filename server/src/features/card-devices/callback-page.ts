import type { FileReply } from '@consign/domain/api/route';
import { APP_SCHEME } from '@consign/domain/card-devices/hand-off';
import type { Translator } from '@consign/domain/language/translator';

import type { HeardCallback } from './hand-off';

const escaped = (text: string) =>
  text.replace(/[&<>"']/g, sign => `&#${sign.charCodeAt(0)};`);

const tag = (name: string, text: string | false) =>
  text ? `<${name}>${escaped(text)}</${name}>` : '';

function headingOf(i18n: Translator, { status }: HeardCallback): string {
  if (status === 'paid') return i18n.t('Payment accepted');
  if (status === 'declined') return i18n.t('The payment app did not take it');
  return status === 'cancelled'
    ? i18n.t('Payment cancelled')
    : i18n.t('No clear answer yet');
}

function wayBack(i18n: Translator, { till, saleId, deviceId }: HeardCallback) {
  const screen = saleId
    ? `payment/${saleId}`
    : `settings/card-devices/${deviceId}`;
  const link = (to: string, label: string) =>
    `<a href="${to}">${escaped(label)}</a>`;
  switch (till) {
    case 'phone_app':
      return link(`${APP_SCHEME}://`, i18n.t('Back to the till'));
    // This browser is not signed in, and no link leads into an installed web app.
    case 'installed_web_app':
      return tag(
        'p',
        i18n.t(
          'The till has this result. Close this page, and open Consign Till from your home screen.',
        ),
      );
    case 'tab':
      return (
        tag(
          'p',
          i18n.t('The till has this result. Close this tab to go back to it.'),
        ) + link(`/app/${screen}`, i18n.t('Open the till here instead'))
      );
  }
}

function resultOf(i18n: Translator, heard: HeardCallback): string[] {
  const { amount, status, words, toReturn } = heard;
  const paid = status === 'paid';
  return [
    tag('strong', i18n.money(amount)),
    tag('h1', headingOf(i18n, heard)),
    tag(
      'p',
      !paid && words && i18n.t('The payment app says: {words}', { words }),
    ),
    tag(
      'p',
      paid &&
        toReturn &&
        i18n.t(
          'The sale no longer needed this money. See Money to return on Home.',
        ),
    ),
    wayBack(i18n, heard),
  ];
}

/** It repeats nothing from the link, which anyone can write. */
const notKnown = (i18n: Translator) => [
  tag('h1', i18n.t('The till does not know this payment')),
  tag(
    'p',
    i18n.t(
      'Nothing was recorded. Look in your payment app to see whether the card was charged, then go back to Consign Till and give the result there.',
    ),
  ),
];

/**
 * What a browser shows when a payment app calls back. That is often a new tab,
 * where the till cannot open, so the page stands alone.
 */
export function callbackPage(
  i18n: Translator,
  heard: HeardCallback | null,
): FileReply {
  const html = `<!doctype html>
<html lang="${i18n.language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Consign Till</title>
<style>
  body { font: 17px/1.4 system-ui, sans-serif; text-align: center; margin: 25vh auto 0; padding: 0 16px; max-width: 28em; overflow-wrap: anywhere }
  strong { font-size: 48px }
  h1 { font-size: 22px }
  a { display: inline-block; padding: 12px }
</style>
<main>${(heard ? resultOf(i18n, heard) : notKnown(i18n)).join('')}</main>
</html>`;
  return {
    name: 'payment.html',
    type: 'text/html; charset=utf-8',
    bytes: Buffer.from(html),
  };
}
