import { setupI18n } from '@lingui/core';
import {
  type CompiledMessage,
  compileMessage,
} from '@lingui/message-utils/compileMessage';

import { addDays } from '../time/shop-time';

import { type Formats, formatsFor } from './formats';
import type { Language } from './language';

/** The names in a message's braces, apart from the branches of a plural. */
type Placeholders<Message extends string> =
  Message extends `${infer Before}{${infer After}`
    ? | (Before extends `${string}${'one' | 'other' | `=${number}`} `
          ? never
          : FirstName<After>)
      | Placeholders<After>
    : never;
type FirstName<Text extends string> = Text extends `${infer Inside}}${string}`
  ? Inside extends `${infer Name},${string}`
    ? Word<Name>
    : Word<Inside>
  : never;
type Word<Text extends string> = Text extends `${string}${' ' | '#'}${string}`
  ? never
  : Text;

type Values<Message extends string> = [Placeholders<Message>] extends [never]
  ? [values?: object]
  : [
      values: Record<Placeholders<Message>, string | number> &
        Record<string, unknown>,
    ];

/**
 * All text for users, in one language. Lingui finds a message where a literal
 * is passed to `i18n.t`, so the variable that holds this is always `i18n`.
 */
export interface Translator extends Formats {
  language: Language;
  /** The English is the id, unless two meanings of it each need their own. */
  t<Message extends string>(
    message: Message | { id: string; message: Message },
    ...values: Values<Message>
  ): string;
  /** `Today`, `Yesterday` or the date. */
  nearDay(day: string, today: string): string;
}

const compiled = new Map<string, CompiledMessage>();

function compileOnce(message: string): CompiledMessage {
  if (!message.includes('{')) return [message];
  let parts = compiled.get(message);
  if (!parts) compiled.set(message, (parts = compileMessage(message)));
  return parts;
}

/** Lingui decodes `\x41` in a finished sentence, which users' text must survive. */
const withBackslashesKept = (values: object) =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'string' ? value.replaceAll('\\', '\\x5c') : value,
    ]),
  );

export function createTranslator(
  language: Language,
  catalogue: Record<string, string>,
): Translator {
  const lingui = setupI18n({
    locale: language,
    messages: { [language]: catalogue },
  }).setMessagesCompiler(compileOnce);
  const i18n: Translator = {
    ...formatsFor(language),
    language,
    t(wanted, ...[values]) {
      const { id, message } =
        typeof wanted === 'string' ? { id: wanted, message: wanted } : wanted;
      return lingui._(id, values && withBackslashesKept(values), { message });
    },
    nearDay(day, today) {
      if (day === today) return i18n.t('Today');
      return day === addDays(today, -1) ? i18n.t('Yesterday') : i18n.day(day);
    },
  };
  return i18n;
}

/** It needs no catalogue: the English stands in the source. */
export const english = createTranslator('en', {});
