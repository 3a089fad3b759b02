import type { Plot } from '@plot/domain';
import { useState } from 'react';
import { asFailure } from '@/lib/failure';
import type { Point, Rect } from '@/lib/layout/viewport';
import { useAccount } from '@/store/identity';
import { useAction } from './useAction';

export interface HotspotPlacing {
  /** The plot that the next tap places. */
  target: Plot | undefined;
  start: (plot: Plot | undefined) => void;
  skip: () => void;
  place: (tap: Point, image: Rect) => void;
}

/** Placing hotspots one after another: each tap saves one and goes on to the next plot that has none. */
export function useHotspotPlacing(plots: readonly Plot[], unplaced: readonly Plot[]): HotspotPlacing {
  const { writes, inventory } = useAccount();
  const [targetId, setTargetId] = useState<string>();
  const target = plots.find(({ id }) => id === targetId);
  const at = unplaced.findIndex(({ id }) => id === targetId);
  // Moving a hotspot that is already placed is a single step.
  const next = at < 0 || unplaced.length === 1 ? undefined : unplaced[(at + 1) % unplaced.length];

  const placing = useAction(async (tap: Point, image: Rect) => {
    const hotspotX = (tap.x - image.x) / image.width;
    const hotspotY = (tap.y - image.y) / image.height;
    if (!target || Math.min(hotspotX, hotspotY) < 0 || Math.max(hotspotX, hotspotY) > 1) return;
    try {
      await writes.editPlot(target, { hotspotX, hotspotY, updatedAt: target.updatedAt });
      setTargetId((current) => (current === target.id ? next?.id : current));
    } catch (error) {
      if (asFailure(error).code === 'conflict') await inventory.reload(target.ventureId);
      throw error;
    }
  });

  return {
    target,
    start: (plot) => setTargetId(plot?.id),
    skip: () => setTargetId(next?.id),
    place: placing.run,
  };
}
