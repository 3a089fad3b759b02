import { useRef, useState } from 'react';
import { asFailure, type Failure } from '@/lib/failure';
import { toast } from '@/store/toast';

export interface Action<Args extends unknown[]> {
  run: (...args: Args) => void;
  busy: boolean;
  failure: Failure | null;
  clear: () => void;
}

/**
 * Something that the user asked for, run once at a time and never queued. Its failure is a toast, unless
 * the caller shows `failure` itself (`inline`). Being offline is always a toast.
 */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  { inline = false } = {},
): Action<Args> {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(null);
    try {
      await work(...args);
    } catch (error) {
      const caught = asFailure(error);
      if (inline && caught.code !== 'offline') setFailure(caught);
      else if (caught.code !== 'cancelled') toast(caught.message);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run: (...args) => void run(...args), busy, failure, clear: () => setFailure(null) };
}
