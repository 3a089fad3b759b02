export const FACINGS = ['N', 'S', 'E', 'W', 'NE', 'NW', 'SE', 'SW'] as const;
export type Facing = (typeof FACINGS)[number];

export const FACING_NAMES: Record<Facing, string> = {
  N: 'North',
  S: 'South',
  E: 'East',
  W: 'West',
  NE: 'North-East',
  NW: 'North-West',
  SE: 'South-East',
  SW: 'South-West',
};
