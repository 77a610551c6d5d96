import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import flattenSections from './flattenSections';
import getQueryState from './getQueryState';
import NextPageStatus from './NextPageStatus';
import QueryError from './QueryError';
import QueryListEntry from './QueryListEntry';
import SkeletonRows from './SkeletonRows';
import StaleDataBanner from './StaleDataBanner';
import useEndReachedHandler from './useEndReachedHandler';
import useRefreshControl from './useRefreshControl';

const getItemId = (item) => item.id;
const getEntryKey = (entry) => entry.key;
const getEntryType = (entry) => entry.type;

// Anchoring to a row would scroll newly prepended rows out of view; the scroll offset is kept instead.
const CONTENT_POSITION = { disabled: true };

// FlashList's height estimate can round below zero after it measures hidden rows. It then renders
// no new row until it has measured one, so an empty list keeps this blank entry mounted.
const BLANK_ENTRIES = [{ type: 'blank', key: 'blank' }];

/** A virtualised list with the loading, empty, error, offline, refresh and paging states of `query`. */
const QueryList = ({
  query,
  items,
  sections,
  renderItem,
  keyExtractor = getItemId,
  header,
  footer,
  empty,
  onRefresh,
  staleMessage,
  hasFloatingButton,
  ...listProps
}) => {
  const { isLoading, isFailed } = getQueryState(query);
  const handleEndReached = useEndReachedHandler(query);
  const refreshControl = useRefreshControl(
    onRefresh ?? (query.isUninitialized ? undefined : query.refetch),
  );

  const entries = useMemo(
    () => flattenSections(sections ?? [{ key: 'items', items: items ?? [] }], keyExtractor),
    [sections, items, keyExtractor],
  );
  const isEmpty = entries.length === 0;
  const hasContent = !isEmpty || !(isLoading || isFailed);

  const renderEntry = useCallback(
    ({ item: entry }) => <QueryListEntry entry={entry} renderItem={renderItem} />,
    [renderItem],
  );

  const renderPlaceholder = () => {
    if (isLoading) return <SkeletonRows />;
    return isFailed ? <QueryError query={query} isCompact={Boolean(header)} /> : empty;
  };

  return (
    <FlashList
      data={isEmpty ? BLANK_ENTRIES : entries}
      renderItem={renderEntry}
      keyExtractor={getEntryKey}
      getItemType={getEntryType}
      maintainVisibleContentPosition={CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {hasContent && <StaleDataBanner query={query} offlineMessage={staleMessage} />}
          {/* The gap before this empty view separates the rows from a header that has content. */}
          <View />
        </View>
      }
      ListFooterComponent={
        <>
          {isEmpty && renderPlaceholder()}
          <View style={[styles.footer, hasFloatingButton && styles.floatingButtonClearance]}>
            <NextPageStatus query={query} />
            {footer}
          </View>
        </>
      }
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
  header: { gap: spacing.md, paddingTop: spacing.xs },
  footer: { gap: spacing.md, paddingVertical: spacing.md },
  floatingButtonClearance: { paddingBottom: 88 },
});

export default QueryList;
