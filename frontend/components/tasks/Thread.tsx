import type { TaskResponse } from '@diwan/contract/responses';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useEffect, useState, type ReactElement, type Ref } from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import type { PagedList } from '@/components/kit/loadable';
import { ReloadFailure, Spinner, Waiting } from '@/components/kit/Loaded';
import { Prompt } from '@/components/kit/Prompt';
import { t } from '@/locales';
import { ThreadEntry } from './ThreadEntry';

interface ThreadProps {
  thread: PagedList<TaskResponse>;
  today: string;
  ref: Ref<FlatList<TaskResponse>>;
}

// Someone who reads further back keeps their place when a reply arrives.
const readingPlace = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

/** Opens at the newest entry and pages back as it scrolls. */
export function Thread({ thread, today, ref }: ThreadProps): ReactElement {
  const { data, error, offline, hasMore, loadingMore, loadMore } = thread;
  // The top can be reached during a reload; the older page then follows that reload.
  const [reached, setReached] = useState<string>();
  const oldest = data?.at(-1)?.id;
  const pageable = hasMore && !error && !offline;
  useEffect(() => {
    if (pageable && reached === oldest && !loadingMore) loadMore();
  });

  if (!data?.length) {
    return (
      <ScrollView className="flex-1" contentContainerClassName="grow">
        {data ? (
          <Prompt icon={MessageSquare} message={t('tasks.noReplies')} />
        ) : (
          <Waiting {...thread} />
        )}
      </ScrollView>
    );
  }
  return (
    <View className="flex-1">
      <ReloadFailure {...thread} />
      <FlatList
        ref={ref}
        inverted
        testID="thread"
        data={data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ThreadEntry entry={item} today={today} />}
        initialNumToRender={12}
        windowSize={7}
        maintainVisibleContentPosition={readingPlace}
        onEndReached={() => setReached(oldest)}
        onEndReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // Upside down, this starts a short thread under the task's card.
        contentContainerStyle={{ flexGrow: 1, justifyContent: 'flex-end', paddingVertical: 4 }}
        ListFooterComponent={pageable ? <Spinner /> : null}
      />
    </View>
  );
}
