import type { Venture } from '@plot/domain';
import { useState, type ReactNode } from 'react';
import { Callout } from '@/components/ui/Callout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { words } from '@/i18n';
import { NAMED_VENTURES } from '@/i18n/stock';

interface GapsProps {
  missing: readonly Venture[];
  askedCount: number;
  syncing: boolean;
}

/** Names the ventures that the count leaves out, with progress while they are on their way. */
export function Gaps({ missing, askedCount, syncing }: GapsProps): ReactNode {
  const [listing, setListing] = useState(false);
  if (missing.length === 0) return null;
  const names = missing.map(({ name }) => name);
  const held = askedCount - missing.length;
  return (
    <>
      {syncing && <ProgressBar label={words.vacant.syncing(held, askedCount)} fraction={held / askedCount} />}
      <Callout
        kind={syncing ? 'info' : 'warning'}
        message={words.vacant.notCounted(names, syncing)}
        action={
          names.length > NAMED_VENTURES && { label: words.vacant.seeAll, onPress: () => setListing(true) }
        }
      />
      {listing && (
        <Sheet title={words.vacant.notCountedTitle} onClose={() => setListing(false)}>
          <Text>{names.join('\n')}</Text>
        </Sheet>
      )}
    </>
  );
}
