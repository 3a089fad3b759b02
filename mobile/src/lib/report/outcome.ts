export type Outcome = 'saved' | 'shared' | 'printed' | 'cancelled';

/** Told how much of a report is done, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

export const PDF_TYPE = 'application/pdf';

let signOuts = 0;

/** Marks every report that is still being made as unwanted. */
export function abandonReports(): void {
  signOuts += 1;
}

/** Call as a report is begun. The function that it returns says whether the report is still wanted. */
export function beginReport(): () => boolean {
  const before = signOuts;
  return () => signOuts === before;
}
