import { z } from 'zod';

export const language = z.enum(['en', 'fr']);
export type Language = z.infer<typeof language>;

/** The first that we speak among tags such as `fr-BE`, or else English. */
export function languageAmong(tags: readonly string[]): Language {
  for (const tag of tags) {
    const code = tag.trim().slice(0, 2).toLowerCase();
    const spoken = language.options.find(each => each === code);
    if (spoken) return spoken;
  }
  return 'en';
}
