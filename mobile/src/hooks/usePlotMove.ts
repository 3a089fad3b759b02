import type { Move, Plot } from '@plot/domain';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { words } from '@/i18n';
import type { Failure } from '@/lib/failure';
import { useAccount } from '@/store/identity';
import { toast } from '@/store/toast';
import { useAction } from './useAction';

interface PlotMove {
  start: (seen: Plot, move: Move) => void;
  /** The move that is on its way. */
  pending: Move | undefined;
  busy: boolean;
  failure: Failure | null;
  /** The right next step for the failure, when it has one. */
  remedy: { label: string; onPress: () => void } | false;
}

export function usePlotMove(): PlotMove {
  const { writes, inventory } = useAccount();
  const [attempt, setAttempt] = useState<{ seen: Plot; move: Move }>();

  const moving = useAction(
    async (seen: Plot, move: Move, step: 'movePlot' | 'checkMove') => {
      setAttempt({ seen, move });
      await writes[step](seen, move);
      toast(words.plot.moved(seen.plotNumber, move.to));
      notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
    },
    { inline: true },
  );
  const reloading = useAction(async (ventureId: string) => {
    if (await inventory.reload(ventureId)) moving.clear();
    else toast(words.failure.unreachable);
  });

  function remedy(): PlotMove['remedy'] {
    if (!attempt) return false;
    // A retry sends the plot as it was first seen, so it cannot overwrite what happened since.
    const { seen, move } = attempt;
    switch (moving.failure?.code) {
      case 'conflict':
        return { label: words.common.reload, onPress: () => reloading.run(seen.ventureId) };
      case 'unconfirmed':
        return { label: words.plot.checkAgain, onPress: () => moving.run(seen, move, 'checkMove') };
      case 'timeout':
        return { label: words.common.retry, onPress: () => moving.run(seen, move, 'movePlot') };
      default:
        return false;
    }
  }

  return {
    start: (seen, move) => moving.run(seen, move, 'movePlot'),
    pending: moving.busy ? attempt?.move : undefined,
    busy: moving.busy || reloading.busy,
    failure: moving.failure,
    remedy: remedy(),
  };
}
