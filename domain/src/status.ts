export const STATUSES = ['available', 'blocked', 'sold'] as const;
export type Status = (typeof STATUSES)[number];

export const STATUS_NAMES: Record<Status, string> = {
  available: 'Available',
  blocked: 'Blocked',
  sold: 'Sold',
};

/** The field of a venture that counts the plots of each status. */
export const COUNT_FIELDS = {
  available: 'availablePlots',
  blocked: 'blockedPlots',
  sold: 'soldPlots',
} as const;

export interface Move {
  name: 'block' | 'release' | 'sell' | 'reopen';
  to: Status;
}

/** Every move that a plot may make, by its present status. */
export const MOVES: Record<Status, readonly Move[]> = {
  available: [
    { name: 'block', to: 'blocked' },
    { name: 'sell', to: 'sold' },
  ],
  blocked: [
    { name: 'release', to: 'available' },
    { name: 'sell', to: 'sold' },
  ],
  sold: [{ name: 'reopen', to: 'available' }],
};

/** Why a move is refused, or null when it is allowed. */
export function refuseMove(from: Status, to: Status, reopen: boolean): string | null {
  if (from === to) return `This plot is already ${to}`;
  const move = MOVES[from].find((candidate) => candidate.to === to);
  if (!move || (move.name === 'reopen' && !reopen))
    return 'A sold plot can only be made available, with Reopen';
  return null;
}

interface Stamped {
  status: Status;
  updatedAt: string;
  updatedBy?: string;
}

/**
 * What became of a move whose answer never arrived, judged from a fresh copy of the plot.
 * The right status alone proves nothing: someone else may have sold the plot to another buyer.
 */
export function judgeUnansweredMove(
  loaded: Stamped,
  fresh: Stamped | undefined,
  to: Status,
  userId: string,
): 'made' | 'not-made' | 'conflict' {
  if (fresh?.updatedAt === loaded.updatedAt) return 'not-made';
  return fresh?.status === to && fresh.updatedBy === userId ? 'made' : 'conflict';
}
