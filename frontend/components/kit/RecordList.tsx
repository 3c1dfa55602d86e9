import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, RefreshControl, type FlatListProps } from 'react-native';
import { usePalette } from '@/theme/usePalette';
import type { PagedList } from './loadable';
import { ReloadFailure, Spinner, Waiting } from './Loaded';
import { Prompt, type PromptProps } from './Prompt';

interface RecordListProps<Item> extends Pick<
  FlatListProps<Item>,
  'numColumns' | 'onScroll' | 'testID'
> {
  list: PagedList<Item>;
  /** Return a memoized component, so that one change draws one row. */
  renderItem: (item: Item) => ReactElement;
  /** Marks the items that are section headers, which stick. Keep it the same between renders. */
  isHeader?: (item: Item) => boolean;
  header?: ReactElement;
  empty: PromptProps;
}

/** A virtualized list that pages as it scrolls, with pull to refresh and every state. */
export function RecordList<Item extends { id: string }>(
  props: RecordListProps<Item>,
): ReactElement {
  const { list, renderItem, isHeader, header, empty, ...rest } = props;
  const { data, error, offline, hasMore, loadingMore, loadMore, reload } = list;
  const palette = usePalette();
  const [pulled, setPulled] = useState(false);
  // The end can be reached during a reload; the next page then follows that reload.
  const [endReachedAt, setEndReachedAt] = useState<number>();
  // In a browser a list that is out of sight has no height, and would seem to be at its end.
  const hidden = useRef(false);
  const atEnd = data?.length === 0 || endReachedAt === data?.length;
  const wantsMore = hasMore && atEnd && !loadingMore && !error && !offline;
  useEffect(() => {
    if (wantsMore) loadMore();
  });

  const offset = header ? 1 : 0;
  const sticky = useMemo(
    () => isHeader && data?.flatMap((item, index) => (isHeader(item) ? [index + offset] : [])),
    [data, isHeader, offset],
  );

  function refresh(): void {
    setPulled(true);
    void reload().finally(() => setPulled(false));
  }

  return (
    <>
      <ReloadFailure {...list} />
      <FlatList
        {...rest}
        data={data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderItem(item)}
        stickyHeaderIndices={sticky}
        // Android crashes when it clips rows under sticky headers.
        removeClippedSubviews={false}
        initialNumToRender={header ? 8 : 12}
        windowSize={7}
        onContentSizeChange={(_width, height) => (hidden.current = height === 0)}
        onEndReached={() => hidden.current || setEndReachedAt(data?.length)}
        onEndReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // The padding lets the last row scroll clear of the add button.
        contentContainerStyle={{ flexGrow: 1, paddingBottom: 88 }}
        refreshControl={
          <RefreshControl
            refreshing={pulled && !offline}
            enabled={!offline}
            onRefresh={refresh}
            tintColor={palette.primary}
            colors={[palette.primary]}
          />
        }
        ListHeaderComponent={header}
        ListEmptyComponent={data && !hasMore ? <Prompt {...empty} /> : <Waiting {...list} />}
        ListFooterComponent={hasMore && !offline && !error && data?.length ? <Spinner /> : null}
      />
    </>
  );
}
