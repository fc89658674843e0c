import type { Page } from '@playwright/test';

/** Fields that hold what a shop's people typed, or what the server worded for them. */
const TYPED =
  /^(title|brand|size|\w*[nN]ame|\w*[eE]mail|address|supplier|seller|text|note|question|sku|reference|carrier|pickupPoint|trackingNumber|description|timeZone|iban|subject|heading|reading|label|detail|documentType|documentNumber|documentIssuer)$/;

/** What every language writes alike, and the dates that dayjs words. */
const NOT_MESSAGES =
  /\b(1er|janv|févr|mars|avr|mai|juin|juil|août|sept|oct|nov|déc)\p{L}*|Consign Till|English|Français/giu;

/** Puts each French message between ‹ and ›, which a label can print, as the page loads it. */
export async function loadPseudoLocale(page: Page) {
  await page.route(/\/(translators|sign-in-catalogue)-.+\.js$/, async route => {
    const response = await route.fetch();
    // The build writes a catalogue as one object, with its values in backticks.
    const body = (await response.text()).replace(
      /\{"[^]*?`\}/,
      'Object.fromEntries(Object.entries($&).map(([id,text])=>[id,"‹"+text+"›"]))',
    );
    await route.fulfill({ body, contentType: 'text/javascript' });
  });

  const typed = new Set<string>();
  const keepTyped = (key: string, value: unknown) => {
    if (typeof value === 'string' && TYPED.test(key)) typed.add(value);
    return value;
  };
  page.on('response', response => {
    if (!response.headers()['content-type']?.includes('json')) return;
    response.text().then(
      json => JSON.parse(json, keepTyped),
      // A reply that was cut short put nothing on screen.
      () => {},
    );
  });

  /** Text and labels on screen that are neither a message nor the shop's data. */
  return async function bareStrings(): Promise<string[]> {
    const shown = await page.evaluate(() =>
      [...document.querySelectorAll('body *')]
        .filter(element => element.checkVisibility())
        .flatMap(element => [
          [...element.childNodes]
            .map(node => (node instanceof Text ? node.data : ' '))
            .join(''),
          ...['aria-label', 'placeholder', 'title', 'alt'].map(
            name => element.getAttribute(name) ?? '',
          ),
        ]),
    );
    const longestFirst = [...typed].sort((a, b) => b.length - a.length);
    return [...new Set(shown)].filter(text => {
      let rest = text;
      while (/‹[^‹]*?›/.test(rest)) rest = rest.replace(/‹[^‹]*?›/g, '');
      for (const data of longestFirst) {
        if (data.length > 1) rest = rest.replaceAll(data, ' ');
      }
      return /\p{L}\p{Ll}|\p{Lu}{3}/u.test(rest.replace(NOT_MESSAGES, ''));
    });
  };
}
