import { MOVES, type Move, type Plot } from '@plot/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { ConfirmButtons } from '@/components/ui/Confirm';
import { usePlotMove } from '@/hooks/usePlotMove';
import { words } from '@/i18n';

/** The moves that a plot may make. Reopening a sold plot takes a second, deliberate press. */
export function StatusMoves({ plot }: { plot: Plot }): ReactNode {
  const { start, pending, busy, failure, remedy } = usePlotMove();
  const [reopening, setReopening] = useState<{ seen: Plot; move: Move }>();

  if (reopening) {
    const confirm = (): void => {
      setReopening(undefined);
      start(reopening.seen, reopening.move);
    };
    return (
      <>
        <Callout kind="warning" message={words.plot.reopenWarning} />
        <ConfirmButtons
          action={{ label: words.plot.confirmReopen, onPress: confirm }}
          onCancel={() => setReopening(undefined)}
        />
      </>
    );
  }

  return (
    <>
      {failure && <Callout kind="error" message={failure.message} action={!busy && remedy} />}
      <View className="flex-row gap-2.5">
        {MOVES[plot.status].map((move) => (
          <Button
            key={move.name}
            label={words.plot.moves[move.name]}
            variant={move.name === 'sell' ? 'solid' : 'outline'}
            busy={pending === move}
            // Until the user has looked, a second press could sell a plot that someone else just blocked.
            disabled={busy || failure?.code === 'conflict' || failure?.code === 'unconfirmed'}
            onPress={() => (move.name === 'reopen' ? setReopening({ seen: plot, move }) : start(plot, move))}
            className="flex-1"
          />
        ))}
      </View>
    </>
  );
}
