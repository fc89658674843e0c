import { z } from 'zod';

import type { Translator } from './translator';

export const reasonSchema = z.object({
  code: z.string(),
  params: z.record(z.string(), z.unknown()).optional(),
});
/** Why something is so, in a form that is sent or stored, and worded when shown. */
export type Reason = z.infer<typeof reasonSchema>;

type Wording = (i18n: Translator, params: never) => string;

type Makers<Table extends Record<string, Wording>> = {
  [Name in keyof Table]: Parameters<Table[Name]> extends [unknown, infer Params]
    ? (params: Params) => Reason
    : () => Reason;
};

const wordings = new Map<string, Wording>();

/** A feature's reasons, each with its wording. A code that was stored keeps its name. */
export function defineReasons<Table extends Record<string, Wording>>(
  feature: string,
  table: Table,
): Makers<Table> {
  const makers = Object.entries(table).map(([name, wording]) => {
    const code = `${feature}.${name}`;
    wordings.set(code, wording);
    return [
      name,
      (params?: Reason['params']) => (params ? { code, params } : { code }),
    ];
  });
  return Object.fromEntries(makers);
}

const stored = defineReasons('stored', {
  text: (_: Translator, { text }: { text: string }) => text,
});

/** A sentence that has no code: one kept by an earlier release, or another program's. */
export const storedText = (text: string): Reason => stored.text({ text });

export const canExplain = ({ code }: Reason): boolean => wordings.has(code);

export const explain = (i18n: Translator, { code, params }: Reason): string =>
  wordings.get(code)?.(i18n, params as never) ??
  i18n.t('Something went wrong. Try again.');
