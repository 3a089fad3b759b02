import { COUNT_FIELDS, STATUSES, type Venture } from '@plot/domain';
import type { ReactNode } from 'react';
import { STATUS_LOOK } from '@/components/plot/StatusPill';
import { Box } from '@/components/ui/Box';
import { Text } from '@/components/ui/Text';
import { words } from '@/i18n';

/** Each status's share of a venture, with the same figures in words beneath. */
export function AvailabilityBar({ venture }: { venture: Venture }): ReactNode {
  const shares = STATUSES.map((status) => ({ status, count: venture[COUNT_FIELDS[status]] })).filter(
    ({ count }) => count > 0,
  );
  return (
    <Box className="gap-1.5">
      <Box
        className={`h-1.5 flex-row gap-0.5 overflow-hidden rounded-full ${shares.length === 0 ? 'bg-line' : ''}`}
      >
        {shares.map(({ status, count }) => (
          <Box
            key={status}
            className={`min-w-1 ${STATUS_LOOK[status].fill}`}
            style={{ flexGrow: count, flexBasis: 0 }}
          />
        ))}
      </Box>
      <Text variant="caption" tone="quiet">
        {words.ventures.breakdown(venture)}
      </Text>
    </Box>
  );
}
