import { createContext } from 'react';

/** What the navigator tells a screen's shell. */
export interface Frame {
  title: string;
  /** The screen underneath, if there is one to go back to. */
  back?: { title: string; go: () => void };
  /** True when no tab bar covers the home bar. */
  reachesBottom: boolean;
}

export const FrameContext = createContext<Frame>({
  title: '',
  reachesBottom: true,
});

/** True in a practice shop, which every screen must show. */
export const PracticeContext = createContext(false);
