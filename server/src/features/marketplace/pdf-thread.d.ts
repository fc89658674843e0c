export const threadUrl: string;

export type ThreadResult =
  { text: string } | { problem: 'long' | 'locked' | 'damaged' };
