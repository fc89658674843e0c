import { badInput } from '@consign/domain/api/refusal';
import { pdfReasons } from '@consign/domain/csv/reasons';

import { oneFileAtATime } from './one-at-a-time';
import { readApart } from './read-apart';

const LIMITS = { maxPages: 20, maxCharacters: 200_000 };

export async function pdfText(pdf: Uint8Array): Promise<string> {
  const { value, problem } = await oneFileAtATime(() =>
    readApart('pdf', pdf, LIMITS),
  );
  if (problem === 'tooLong')
    throw badInput(pdfReasons.tooLong({ most: LIMITS.maxPages }));
  if (problem) throw badInput(pdfReasons[problem]());
  return value.replace(/[\0\ud800-\udfff]/gu, '');
}
