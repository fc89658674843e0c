export const passVerb: 'Share' | 'Copy' = 'Copy';

export const passText = (message: string): Promise<void> =>
  navigator.clipboard.writeText(message);
