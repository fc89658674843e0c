const ligatures: Record<string, string> = { œ: 'oe', æ: 'ae', ß: 'ss', ø: 'o' };

/** Text as it is compared: lower case, without accents or apostrophes. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[œæßø]/g, letter => ligatures[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();

/** The folded words of a text, as searches index and look for them. */
export const searchWords = (text: string): string[] =>
  fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];
