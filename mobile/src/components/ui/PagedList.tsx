import { firstPages } from '@plot/domain';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { SCROLLING } from './gestures';

interface PagedListProps<T> extends Omit<FlashListProps<T>, 'data'> {
  items: readonly T[];
  /** Names the question that the items answer. A new one starts again from the top of the first page. */
  question: string;
}

/** Shows 50 items, and 50 more each time its end comes near. New answers to one question keep the place. */
export function PagedList<T>({ items, question, ...rest }: PagedListProps<T>): ReactNode {
  const list = useRef<FlashListRef<T>>(null);
  const scrolled = useRef(false);
  const [paging, setPaging] = useState({ question, pages: 1 });
  const pages = paging.question === question ? paging.pages : 1;
  const data = useMemo(() => firstPages(items, pages), [items, pages]);

  useEffect(() => {
    if (scrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [question]);

  return (
    <FlashList
      ref={list}
      data={data}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y > 0)}
      onEndReached={() => data.length < items.length && setPaging({ question, pages: pages + 1 })}
      onEndReachedThreshold={1}
      // Anchoring would push an item added at the top out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      {...SCROLLING}
      {...rest}
    />
  );
}
