export const TIMING = {
  /** How long a wait may last before a spinner shows. */
  spinnerMs: 1_000,
  /** How long a request may go without any progress. */
  timeoutMs: 15_000,
  refreshMs: 60_000,
  staleMs: 5 * 60_000,
} as const;
