import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type NativeScrollEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import type {Message} from '../../api/threads';
import {Button, IconButton, Notice, QueryView} from '../../components';
import type {ThreadView} from '../../hooks/threads';
import {getQueueHead, type OutboxEntry} from '../../services/outbox/entries';
import {readableColumn, spacing} from '../../theme';
import {MessageRow} from './MessageRow';
import {OlderPageStatus} from './OlderPageStatus';
import {type FailureHandlers, SendFailure} from './SendFailure';
import {ThreadSkeleton} from './ThreadSkeleton';
import {UnsentRow} from './UnsentRow';

const AT_END_MAX_DISTANCE = 120;
const SCROLL_ANCHORING = {
  autoscrollToBottomThreshold: 0.2,
  // A row that grows during the animation would leave the list short of its end.
  animateAutoScrollToBottom: false,
};

type Item = Message | OutboxEntry;

interface MessageListProps extends FailureHandlers {
  view: ThreadView;
  /** Scrolls with the list, beneath the last message. */
  footer?: ReactNode;
  /** Whether the newest message is in view. It is when the list opens. */
  onAtEndChange?: (isAtEnd: boolean) => void;
}

function getItemKey(item: Item): string {
  return 'id' in item ? item.id : item.clientId;
}

function isReadByPatient(message: Message, {thread}: ThreadView): boolean {
  const readUntil = thread?.staff?.patientReadUntil;
  return (
    message.senderRole !== 'patient' &&
    typeof readUntil === 'string' &&
    Date.parse(message.createdAt) <= Date.parse(readUntil)
  );
}

export function MessageList({
  view,
  footer,
  onAtEndChange,
  ...failureHandlers
}: MessageListProps): ReactElement {
  const {t} = useTranslation(['chat', 'common']);
  const {query, thread, messages, entries, olderPage} = view;
  const listRef = useRef<FlashListRef<Item>>(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const items = useMemo(() => [...messages, ...entries], [messages, entries]);
  const scrollToEnd = (): void =>
    listRef.current?.scrollToEnd({animated: false});

  // A message that the user sends, and its failure, come into view from any scroll position.
  const entryEventCount =
    entries.length + entries.filter(entry => entry.errorCode).length;
  const previousEntryEventCount = useRef(entryEventCount);
  useEffect(() => {
    if (entryEventCount > previousEntryEventCount.current) {
      scrollToEnd();
    }
    previousEntryEventCount.current = entryEventCount;
  }, [entryEventCount]);

  function handleScroll(event: NativeScrollEvent): void {
    const {contentSize, contentOffset, layoutMeasurement} = event;
    const distance =
      contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsAtEnd(distance <= AT_END_MAX_DISTANCE);
    onAtEndChange?.(distance <= AT_END_MAX_DISTANCE);
  }

  function renderItem({item, index}: ListRenderItemInfo<Item>): ReactElement {
    const previousTime = items[index - 1]?.createdAt;
    if ('id' in item) {
      return (
        <MessageRow
          message={item}
          previousTime={previousTime}
          isRead={isReadByPatient(item, view)}
        />
      );
    }
    return (
      <UnsentRow
        entry={item}
        previousTime={previousTime}
        isBlocked={getQueueHead(entries, item).errorCode !== null}
        failure={
          item.errorCode && (
            <SendFailure
              key={item.clientId}
              entry={item}
              errorCode={item.errorCode}
              view={view}
              {...failureHandlers}
            />
          )
        }
      />
    );
  }

  if (items.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.fallback}>
        <QueryView
          query={query}
          skeleton={<ThreadSkeleton />}
          errorTitle={t('thread.loadFailed')}>
          {() => null}
        </QueryView>
      </ScrollView>
    );
  }

  const hasUnreadReply = !thread?.staff && Boolean(thread?.unreadForPatient);
  return (
    <View style={styles.container}>
      <FlashList
        // Unsent messages can be shown before the history, which then opens at its end.
        key={thread || view.newThread ? 'complete' : 'unsentOnly'}
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={item => ('id' in item ? 'message' : 'entry')}
        initialScrollIndex={items.length - 1}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={olderPage.load}
        onStartReachedThreshold={1}
        onScroll={({nativeEvent}) => handleScroll(nativeEvent)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        role="log"
        aria-label={t('thread.messages')}
        tabIndex={0}
        ListHeaderComponent={<OlderPageStatus {...olderPage} />}
        ListFooterComponent={
          <View style={styles.footer}>
            {query.isError && (
              <Notice
                tone="warning"
                message={t(
                  thread ? 'common:refreshFailed' : 'thread.olderFailed',
                )}
                action={{
                  label: t('common:actions.retry'),
                  onPress: () => query.refetch(),
                }}
              />
            )}
            {footer}
          </View>
        }
      />
      {!isAtEnd && (
        <View style={styles.endButton}>
          {hasUnreadReply ? (
            <Button
              label={t('thread.newReply')}
              icon="arrow-down"
              isCompact
              onPress={scrollToEnd}
            />
          ) : (
            <IconButton
              label={t('thread.scrollToEnd')}
              icon="arrow-down"
              color="counterText"
              fill="counterFill"
              onPress={scrollToEnd}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  fallback: {...readableColumn, flexGrow: 1, padding: spacing.lg},
  footer: {
    ...readableColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  endButton: {position: 'absolute', right: spacing.lg, bottom: spacing.md},
});
