import { useRef, useState } from 'react';

import { errorMessage } from '@app/api/errors';

interface Attempt<Name> {
  /** The action under way. */
  running: Name | null;
  problem: string | null;
  attempt: (name: Name, action: () => Promise<unknown>) => Promise<void>;
}

/** Runs one of a page's actions at a time, and keeps the reason it failed. */
export function useAttempt<Name extends string>(): Attempt<Name> {
  const busy = useRef(false);
  const [running, setRunning] = useState<Name | null>(null);
  const [problem, setProblem] = useState<string | null>(null);

  async function attempt(name: Name, action: () => Promise<unknown>) {
    if (busy.current) return;
    busy.current = true;
    setRunning(name);
    setProblem(null);
    try {
      await action();
    } catch (error) {
      setProblem(errorMessage(error));
    } finally {
      busy.current = false;
      setRunning(null);
    }
  }
  return { running, problem, attempt };
}
