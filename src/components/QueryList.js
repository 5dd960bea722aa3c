import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import { Column } from './Layout';
import { QueryState } from './QueryState';
import { GroupedRow } from './RowGroup';
import { SectionLabel } from './SectionLabel';
import { SkeletonCards, SkeletonRows } from './Skeleton';

// Anchoring keeps rows still while the list is scrolled; at the top, a new first row is revealed.
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 24 };

function getItemKey(item) {
  return item.id;
}

function LoadingFooter() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ActivityIndicator
      aria-label={t('states.loading')}
      color={colors.primary}
      style={styles.footer}
    />
  );
}

/**
 * A virtualized, paged list with the loading, error and empty states of `query`. `items` replaces
 * `query.data` after filtering or sorting. `isGrouped` draws the rows as one card, or as one card
 * per `getSectionTitle(item)`; otherwise each row is its own card.
 * `renderItem` should return a memoized component.
 */
export function QueryList({
  query,
  items = query.data,
  header,
  emptyState,
  isGrouped = false,
  skeleton = isGrouped ? <SkeletonRows /> : <SkeletonCards />,
  getSectionTitle,
  renderItem,
  ...listProps
}) {
  function renderRow({ item, index }) {
    if (!isGrouped) return <View style={styles.card}>{renderItem(item)}</View>;

    const sectionTitle = getSectionTitle?.(item);
    const isInSection = (other) => Boolean(other) && getSectionTitle?.(other) === sectionTitle;
    const isFirst = !isInSection(items[index - 1]);
    const isLast = !isInSection(items[index + 1]);
    return (
      <Column gap="md" style={isLast && styles.card}>
        {isFirst && sectionTitle && <SectionLabel>{sectionTitle}</SectionLabel>}
        <GroupedRow isFirst={isFirst} isLast={isLast}>
          {renderItem(item)}
        </GroupedRow>
      </Column>
    );
  }

  const headerElement = header && (
    <Column gap="md" style={styles.header}>
      {header}
    </Column>
  );

  const stateElement = (
    <QueryState query={query} skeleton={skeleton}>
      {() => emptyState}
    </QueryState>
  );

  // A header keeps the list mounted, so that a filter in it does not reset the scroll position.
  if (!items?.length && !header) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.stateContent}>
        {stateElement}
      </ScrollView>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderRow}
      ListHeaderComponent={headerElement}
      ListEmptyComponent={stateElement}
      ListFooterComponent={query.isLoadingMore && !query.isDisconnected ? LoadingFooter : null}
      onEndReached={query.loadMore}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const CONTENT_PADDING = { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.xl };

const styles = StyleSheet.create({
  content: CONTENT_PADDING,
  stateContent: { ...CONTENT_PADDING, flexGrow: 1 },
  header: { paddingBottom: SPACING.md },
  card: { paddingBottom: SPACING.md },
  footer: { padding: SPACING.lg },
});
