import type { Plot, PlotRow } from '@plot/domain';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { PagedList } from '@/components/ui/PagedList';
import { PlotLine } from './PlotLine';
import { PlotSheet } from './PlotSheet';

interface PlotLinesProps {
  rows: readonly PlotRow[];
  question: string;
  /** Given in a list that spans ventures. */
  ventureNames?: ReadonlyMap<string, string>;
  showStatus?: boolean;
  header: ReactElement;
  empty: ReactElement;
  bottomRoom: number;
  refreshing: boolean;
  onRefresh: () => void;
}

// By position, so that a new filter writes new text into the rows on screen instead of building new ones.
const position = (_row: PlotRow, at: number): string => String(at);

/** A paged list of plots. A row opens the plot sheet. */
export function PlotLines({
  rows,
  ventureNames,
  showStatus = false,
  header,
  empty,
  bottomRoom,
  ...list
}: PlotLinesProps): ReactNode {
  const [opened, setOpened] = useState<Plot>();
  const lastRow = rows.at(-1);
  const renderItem = useCallback(
    ({ item, index }: { item: PlotRow; index: number }) => (
      <PlotLine
        row={item}
        ventureName={ventureNames?.get(item.plot.ventureId)}
        showStatus={showStatus}
        first={index === 0}
        last={item === lastRow}
        onOpen={setOpened}
      />
    ),
    [ventureNames, showStatus, lastRow],
  );
  return (
    <>
      <PagedList
        {...list}
        testID="plot-list"
        items={rows}
        renderItem={renderItem}
        keyExtractor={position}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        contentContainerStyle={{ paddingBottom: bottomRoom }}
      />
      {opened && (
        <PlotSheet
          opened={opened}
          ventureName={ventureNames?.get(opened.ventureId)}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}
