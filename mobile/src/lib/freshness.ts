import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { TIMING } from '@/constants/timing';

export interface Freshness {
  /** The last time that the server confirmed what is on screen. */
  asOf: number;
  /** The last attempt to refresh it failed. */
  failed: boolean;
}

export type Staleness = 'offline' | 'unreachable' | 'old';

export function staleness({ asOf, failed }: Freshness, online: boolean, now: number): Staleness | null {
  if (!online) return 'offline';
  if (failed) return 'unreachable';
  // A time far in the future means that the clock was put back, and the age is unknown.
  return Math.abs(now - asOf) > TIMING.staleMs ? 'old' : null;
}

/** "9:12 am" today, with the date on any other day. */
export function formatMoment(time: number, now: number): string {
  if (isSameDay(time, now)) return format(time, 'h:mm aaa');
  return format(time, isSameYear(time, now) ? 'd MMM, h:mm aaa' : 'd MMM yyyy, h:mm aaa');
}
