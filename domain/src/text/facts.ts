/** `14:05 | Cash`: a row's grey line, without the facts that are not known. */
export const facts = (
  ...parts: (string | null | undefined | false)[]
): string => parts.filter(Boolean).join(' | ');
