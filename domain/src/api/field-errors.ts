import { z } from 'zod';

import { defineReasons, explain, type Reason } from '../language/reason';
import { english, type Translator } from '../language/translator';

/** Translates a message that a schema carries. Any other text comes back as it is. */
export function fieldMessage(i18n: Translator, message: string): string {
  const fallback = { id: message, message: '{message}' } as const;
  return i18n.t(fallback, { message });
}

type Limit = { limit: number };

const fieldReasons = defineReasons('field', {
  needed: i18n => i18n.t('This is needed'),
  notANumber: i18n => i18n.t('Enter a number'),
  notWhole: i18n => i18n.t('Enter a whole number'),
  notAChoice: i18n => i18n.t('Choose one of the options'),
  malformed: i18n => i18n.t('This is not in the expected form'),
  tooShort: (i18n, p: Limit) => i18n.t('Use at least {limit} characters', p),
  tooLong: (i18n, p: Limit) => i18n.t('Use at most {limit} characters', p),
  tooFew: (i18n, p: Limit) => i18n.t('Add at least {limit}', p),
  tooMany: (i18n, p: Limit) => i18n.t('Add at most {limit}', p),
  below: (i18n, p: Limit) => i18n.t('Cannot be below {limit}', p),
  above: (i18n, p: Limit) => i18n.t('Cannot be above {limit}', p),
  notAbove: (i18n, p: Limit) => i18n.t('Must be above {limit}', p),
  notBelow: (i18n, p: Limit) => i18n.t('Must be below {limit}', p),
  message: (i18n, p: { text: string }) => fieldMessage(i18n, p.text),
  list: (i18n, p: { problems: { path: string; reason: Reason }[] }) =>
    p.problems
      .map(({ path, reason }) =>
        [path, explain(i18n, reason)].filter(Boolean).join(': '),
      )
      .join('; '),
});

type Issue = z.core.$ZodRawIssue | z.core.$ZodIssue;

const isNumeric = (origin: string) => origin === 'number' || origin === 'int';

/** The cause and the limit of a failed check that has no message of its own. */
function causeOf(issue: Issue): Reason | undefined {
  switch (issue.code) {
    case 'invalid_type':
      if (issue.input === undefined || issue.input === null)
        return fieldReasons.needed();
      if (issue.expected === 'int') return fieldReasons.notWhole();
      return issue.expected === 'number'
        ? fieldReasons.notANumber()
        : undefined;
    case 'too_small': {
      const limit = Number(issue.minimum);
      if (isNumeric(issue.origin))
        return fieldReasons[issue.inclusive ? 'below' : 'notAbove']({ limit });
      if (issue.origin !== 'string') return fieldReasons.tooFew({ limit });
      return limit === 1
        ? fieldReasons.needed()
        : fieldReasons.tooShort({ limit });
    }
    case 'too_big': {
      const limit = Number(issue.maximum);
      if (isNumeric(issue.origin))
        return fieldReasons[issue.inclusive ? 'above' : 'notBelow']({ limit });
      return fieldReasons[issue.origin === 'string' ? 'tooLong' : 'tooMany']({
        limit,
      });
    }
    case 'invalid_value':
      // A wrong value is a program's mistake, for which zod lists the right ones.
      return issue.input ? undefined : fieldReasons.notAChoice();
    case 'invalid_format':
      return issue.format === 'regex' ? fieldReasons.malformed() : undefined;
    default:
      return undefined;
  }
}

/** Makes every schema of this program word such checks in one language. */
export function wordFieldErrorsWith(i18n: Translator): void {
  z.config({
    customError(issue) {
      const cause = causeOf(issue);
      return cause && explain(i18n, cause);
    },
  });
}

/** For an issue that was worded in English, and parsed with `reportInput`. */
function issueReason(issue: z.core.$ZodIssue): Reason {
  const cause = causeOf(issue);
  return cause && explain(english, cause) === issue.message
    ? cause
    : fieldReasons.message({ text: issue.message.slice(0, 200) });
}

/** The first few issues, each with its field. */
export const issuesReason = ({ issues }: z.ZodError): Reason =>
  fieldReasons.list({
    problems: issues.slice(0, 3).map(issue => ({
      path: issue.path.join('.').slice(0, 100),
      reason: issueReason(issue),
    })),
  });
