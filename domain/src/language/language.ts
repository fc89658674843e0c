import { z } from 'zod';

export const language = z.enum(['en', 'fr']);
export type Language = z.infer<typeof language>;

/** The first that we speak among tags such as `fr-BE`, or else English. */
export function languageAmong(tags: readonly string[]): Language {
  const spoken = tags
    .map(tag => language.safeParse(tag.trim().slice(0, 2).toLowerCase()).data)
    .find(Boolean);
  return spoken ?? 'en';
}
