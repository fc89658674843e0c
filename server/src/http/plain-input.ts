import { httpReasons } from '@consign/domain/api/http-reasons';
import { badInput } from '@consign/domain/api/refusal';

const MAX_DEPTH = 16;

/** Refuses what no route wants: deep nesting, and text that a database cannot store. */
export function checkPlainInput(value: unknown, depth = 0): void {
  if (typeof value === 'string') {
    // With the u flag, the range matches only a surrogate that has no partner.
    if (/[\0\ud800-\udfff]/u.test(value)) {
      throw badInput(httpReasons.badCharacter());
    }
  } else if (
    typeof value === 'object' &&
    value !== null &&
    !(value instanceof Uint8Array)
  ) {
    if (depth >= MAX_DEPTH)
      throw badInput(httpReasons.tooDeep({ depth: MAX_DEPTH }));
    for (const inner of Object.values(value)) checkPlainInput(inner, depth + 1);
  }
}
