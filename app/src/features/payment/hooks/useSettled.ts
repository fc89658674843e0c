import { useEffect, useState } from 'react';

const SETTLE_MS = 350;

/** False for a step's first moment, in which a press is the second half of a double one on Pay. */
export function useSettled(step: string): boolean {
  const [settledStep, setSettledStep] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledStep(step), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [step]);
  return settledStep === step;
}
