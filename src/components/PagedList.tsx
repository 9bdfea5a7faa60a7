import {FlashList} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {getFailureMessage} from '../i18n';
import {readableColumn, spacing, useLayout} from '../theme';
import {FloatingButton} from './FloatingButton';
import type {FloatingButtonProps} from './FloatingButton';
import {Notice} from './Notice';
import {hasDisplayableData, QueryView} from './QueryView';
import type {QueryFallbackProps, QueryState} from './QueryView';
import {SectionHeading} from './SectionHeading';
import {ListSkeleton} from './Skeleton';
import {useRefreshControl} from './useRefreshControl';

const FLOATING_BUTTON_CLEARANCE = 84;

/** A useQuery or useInfiniteQuery result. */
interface ListQueryState extends QueryState {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => unknown;
}

export interface PagedListProps<Item> extends QueryFallbackProps {
  query: ListQueryState;
  items: readonly Item[];
  /** Rows are recycled, so a row must keep no state of its own. */
  renderItem: (item: Item) => ReactNode;
  getKey: (item: Item) => string;
  empty: ReactNode;
  /** Pinned above the list in every state, such as a filter or search field. */
  toolbar?: ReactNode;
  /** Scrolls with the list. */
  header?: ReactNode;
  /** Scrolls with the list, beneath its last row. */
  note?: ReactNode;
  /** Consecutive items with the same title share one heading. */
  getSectionTitle?: (item: Item) => string;
  /** Hidden while the list is empty, where `empty` offers the action. */
  floatingButton?: FloatingButtonProps;
}

function NextPageStatus({query}: {query: ListQueryState}): ReactElement | null {
  const {t} = useTranslation();
  if (query.isFetchingNextPage) {
    return <ListSkeleton rowCount={1} />;
  }
  return query.isFetchNextPageError ? (
    <Notice
      tone="danger"
      message={getFailureMessage(query.error)}
      action={{
        label: t('actions.retry'),
        onPress: () => query.fetchNextPage?.(),
      }}
    />
  ) : null;
}

export function PagedList<Item>({
  query,
  items,
  renderItem,
  getKey,
  empty,
  toolbar,
  header,
  note,
  getSectionTitle,
  floatingButton,
  ...fallbackProps
}: PagedListProps<Item>): ReactElement {
  const {t} = useTranslation();
  const refreshControl = useRefreshControl(() => query.refetch());
  const isUnloaded = query.data === undefined;
  const hasData = hasDisplayableData(query);
  // items can hold local rows, such as unsent messages, before the query loads.
  const hasRows = items.length > 0 && (hasData || isUnloaded);
  const hasFloatingButton = floatingButton && (hasRows || !hasData);
  const clearance =
    !useLayout().isLargeText && hasFloatingButton && styles.clearance;
  const isStale =
    hasData && Boolean(query.error) && !query.isFetchNextPageError;
  const staleNotice = isStale && (
    <Notice
      tone="warning"
      message={t('refreshFailed')}
      action={{label: t('actions.retry'), onPress: () => query.refetch()}}
    />
  );

  function loadNextPage(): void {
    if (
      query.hasNextPage &&
      !query.isFetchingNextPage &&
      !query.isFetchNextPageError
    ) {
      query.fetchNextPage?.();
    }
  }

  function renderRow({item, index}: {item: Item; index: number}): ReactElement {
    const title = getSectionTitle?.(item);
    const previousItem = items[index - 1];
    const startsSection =
      previousItem === undefined || title !== getSectionTitle?.(previousItem);
    return (
      <View style={styles.row}>
        {title && startsSection ? <SectionHeading title={title} /> : null}
        {renderItem(item)}
      </View>
    );
  }

  return (
    <View style={styles.container}>
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      {hasRows ? (
        <FlashList
          data={items}
          renderItem={renderRow}
          keyExtractor={getKey}
          onEndReached={loadNextPage}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          // A row added at the top must come into view.
          maintainVisibleContentPosition={{disabled: true}}
          contentContainerStyle={styles.listContent}
          ListHeaderComponent={
            header || staleNotice ? (
              <View style={styles.row}>
                {staleNotice}
                {header}
              </View>
            ) : null
          }
          ListFooterComponent={
            <View style={[styles.row, clearance]}>
              <NextPageStatus query={query} />
              {note}
            </View>
          }
        />
      ) : (
        <ScrollView
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.stateContent, clearance]}>
          {staleNotice}
          {header}
          <QueryView query={query} {...fallbackProps}>
            {() => empty}
          </QueryView>
        </ScrollView>
      )}
      {hasFloatingButton && <FloatingButton {...floatingButton} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  toolbar: {
    ...readableColumn,
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.xs,
  },
  listContent: {paddingVertical: spacing.xs},
  row: {
    ...readableColumn,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  clearance: {paddingBottom: FLOATING_BUTTON_CLEARANCE},
  stateContent: {
    ...readableColumn,
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
  },
});
