import type { ReactNode } from 'react';
import { Gone } from '@/components/venture/VentureGate';
import { useLastSeen } from '@/hooks/useLastSeen';

interface RowGateProps<Row> {
  title: string;
  rows: Row[];
  /** Left out, the editor adds a new row. */
  id: string | undefined;
  children: (row: Row | undefined) => ReactNode;
}

/** Finds the row that an editor's route names. */
export function RowGate<Row extends { id: string }>({
  title,
  rows,
  id,
  children,
}: RowGateProps<Row>): ReactNode {
  const row = useLastSeen(rows.find((one) => one.id === id));
  return id && !row ? <Gone title={title} /> : children(row);
}
