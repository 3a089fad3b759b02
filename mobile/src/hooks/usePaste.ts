import { LIMITS, REFUSALS, type Paste, type PasteSummary } from '@plot/domain';
import { useState } from 'react';
import { Failure } from '@/lib/failure';
import { useAccount } from '@/store/identity';
import { useAction } from './useAction';

export type PasteOptions = Pick<Paste, 'areaUnit' | 'meanings' | 'prefixWithSector'>;

export interface PasteFlow {
  text: string;
  setText: (text: string) => void;
  options: PasteOptions;
  /** Changes how the list is read, and previews it again. */
  setOptions: (change: PasteOptions) => void;
  /** What adding would do. It is only ever the preview of the present text and options. */
  summary: PasteSummary | undefined;
  preview: () => void;
  add: () => void;
  added: number | undefined;
  busy: boolean;
  failure: Failure | null;
}

export function usePaste(ventureId: string): PasteFlow {
  const { writes } = useAccount();
  const [paste, setPaste] = useState<Paste>({ text: '' });
  const [previewed, setPreviewed] = useState<{ paste: Paste; summary: PasteSummary }>();
  const [added, setAdded] = useState<number>();

  const { run, busy, failure } = useAction(
    async (sent: Paste, dryRun: boolean) => {
      if (new TextEncoder().encode(sent.text).length > LIMITS.pastedBytes)
        throw new Failure('too_large', REFUSALS.pasteTooLarge);
      const summary = await writes.paste(ventureId, { ...sent, dryRun });
      if (dryRun) setPreviewed({ paste: sent, summary });
      else setAdded(summary.added);
    },
    { inline: true },
  );

  return {
    text: paste.text,
    setText: (text) => setPaste({ ...paste, text }),
    options: paste,
    setOptions(change) {
      const changed = { ...paste, ...change };
      setPaste(changed);
      run(changed, true);
    },
    summary: previewed?.paste === paste && !failure?.body?.problems ? previewed.summary : undefined,
    preview: () => run(paste, true),
    add: () => run(paste, false),
    added,
    busy,
    failure,
  };
}
