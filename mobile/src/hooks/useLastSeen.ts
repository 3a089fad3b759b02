import { useState } from 'react';

/** The value, or the last one there was: a row deleted elsewhere must not take an open form with it. */
export function useLastSeen<T>(value: T | undefined): T | undefined {
  const [seen, setSeen] = useState(value);
  if (value !== undefined && value !== seen) setSeen(value);
  return value ?? seen;
}
