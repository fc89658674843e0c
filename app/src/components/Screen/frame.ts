import { createContext, type ReactNode } from 'react';

/** What the navigator tells a screen's shell. */
export interface Frame {
  title: string;
  /** The screen underneath, if there is one to go back to. */
  back?: { title: string; go: () => void };
  /** True when no tab bar covers the home bar. */
  reachesBottom: boolean;
  /** Under the title: the open shop, where the user has several. */
  subtitle?: string;
  /** Beside the title: who is at the till. */
  accessory?: ReactNode;
}

export const FrameContext = createContext<Frame>({
  title: '',
  reachesBottom: true,
});

/** True in a practice shop, which every screen must show. */
export const PracticeContext = createContext(false);
