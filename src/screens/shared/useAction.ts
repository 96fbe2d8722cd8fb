import { useRef, useState } from 'react';

import { asFailure, type Failure } from '../../api/failure';

/** Runs something that can fail, once at a time, and holds its progress and its failure to show. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => unknown) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(null);
    try {
      await action(...args);
    } catch (error) {
      setFailure(asFailure(error));
    }
    running.current = false;
    setBusy(false);
  }

  return { run, busy, failure, reset: () => setFailure(null) };
}
