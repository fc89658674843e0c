import { z } from 'zod';

import {
  handOffKey,
  type HandOffTemplate,
  handOffTemplate,
  type HandOffTemplates,
  storedTemplates,
} from './hand-off';

// A set-up line is a device's templates as one line of JSON, without the key.

export interface PastedSetup {
  line: string;
  key: string;
}

const eachTemplate = <T>(
  templates: HandOffTemplates,
  change: (template: HandOffTemplate) => T,
) =>
  Object.fromEntries(
    Object.entries(templates).map(([platform, template]) => [
      platform,
      change(template),
    ]),
  );

export function setupOf(templates: HandOffTemplates): PastedSetup {
  const first = templates.ios ?? templates.android;
  if (!first) return { line: '', key: '' };
  const filledIn = (template: HandOffTemplate) =>
    Object.fromEntries(
      Object.entries(template).filter(
        ([name, value]) => value && name !== 'key',
      ),
    );
  return {
    line: JSON.stringify(eachTemplate(templates, filledIn)),
    key: templates.ios?.key || templates.android?.key || '',
  };
}

function templatesIn(line: string): HandOffTemplates | undefined {
  // Copying from a page can bring line breaks, a code fence and curly quotes.
  const json = /\{.*\}/s.exec(line)?.[0] ?? '';
  try {
    const plain = json.replace(/[\r\n]+/g, '').replace(/[“”]/g, '"');
    const { data } = storedTemplates.strict().safeParse(JSON.parse(plain));
    return data?.ios || data?.android ? data : undefined;
  } catch {
    return undefined;
  }
}

/** Such a template is safe, but would leave every payment unknown. */
export const lacksPaidValue = (template: HandOffTemplate): boolean =>
  template.successField !== '' && template.successValue === '';

/** From what the owner pasted to a device's templates. Errors are at `line` or `key`. */
export const pastedSetup = z
  .object({ line: z.string(), key: handOffKey })
  .transform(({ line, key }, check) => {
    const refuse = (field: keyof PastedSetup, message: string) => {
      check.addIssue({ code: 'custom', path: [field], message });
      return z.NEVER;
    };
    const pasted = templatesIn(line);
    if (!pasted)
      return refuse('line', /* i18n */ 'Paste the whole line from the guide');

    const templates = eachTemplate(pasted, template => ({ ...template, key }));
    for (const template of Object.values(templates)) {
      const [issue] = handOffTemplate.safeParse(template).error?.issues ?? [];
      if (issue)
        return refuse(issue.path[0] === 'key' ? 'key' : 'line', issue.message);
      if (lacksPaidValue(template))
        return refuse('line', /* i18n */ 'The line names no value for “paid”');
    }
    return templates as HandOffTemplates;
  });
