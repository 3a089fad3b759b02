/** Indian digit grouping (24,24,000) with at most two decimals. `Intl` differs from phone to phone. */
export function formatNumber(value: number): string {
  const [whole = '', fraction] = String(Math.round(value * 100) / 100).split('.');
  const grouped = whole.replace(/\B(?=(\d\d)*\d{3}$)/g, ',');
  return fraction ? `${grouped}.${fraction}` : grouped;
}

export function formatRupees(value: number): string {
  return `₹${formatNumber(value).replace(/\.\d$/, '$&0')}`;
}

export function formatArea(sqYd: number): string {
  return `${formatNumber(sqYd)} sq yd`;
}

/** "1 plot", "1,284 plots". */
export function countOf(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** "190–210 sq yd", or the half of it that is set. */
export function formatAreaRange(min: number | undefined, max: number | undefined): string | undefined {
  if (min === undefined) return max === undefined ? undefined : `Up to ${formatArea(max)}`;
  if (max === undefined) return `From ${formatArea(min)}`;
  return min === max ? formatArea(min) : `${formatNumber(min)}–${formatArea(max)}`;
}

/** "Sector A", but "Phase 2" for a name that already says what it is. */
export function formatSector(name: string): string {
  return /\b(sector|block|phase)/i.test(name) ? name : `Sector ${name}`;
}
