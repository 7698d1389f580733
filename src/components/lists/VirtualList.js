import { FlashList } from '@shopify/flash-list';
import { useContext, useMemo } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import { Divider, Stack } from '../Layout';
import { ListBottomInsetContext } from '../screen/screenContexts';
import { useRefreshControl } from '../screen/useRefreshControl';
import { Section } from '../Section';

function createRows(items, getSectionTitle) {
  const titles = items.map((item) => getSectionTitle?.(item) ?? '');
  return items.map((item, index) => ({
    item,
    sectionTitle: titles[index],
    isFirst: titles[index] !== titles[index - 1],
    isLast: titles[index] !== titles[index + 1],
  }));
}

function ListRow({ row, variant, children }) {
  const styles = useStyles(createStyles);
  const { sectionTitle, isFirst, isLast } = row;
  return (
    <Stack gap="sm" style={(isLast || variant === 'plain') && styles.spacedRow}>
      {isFirst && sectionTitle !== '' && <Section title={sectionTitle} />}
      {variant === 'plain' ? (
        children
      ) : (
        <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
          {children}
          {!isLast && <Divider style={styles.divider} />}
        </View>
      )}
    </Stack>
  );
}

/**
 * A virtualized list for `<Screen isScrollable={false}>`.
 *
 * @param {object} props
 * @param {object[]} props.items
 * @param {(item: object, index: number) => React.ReactNode} props.renderItem
 * @param {(item: object) => string} [props.getKey] By default the item's `id`.
 * @param {(item: object) => string} [props.getSectionTitle] Groups consecutive items.
 * @param {'card' | 'plain'} [props.variant] `card` looks like a ListCard; `plain` spaces Cards.
 * @param {React.ReactNode} [props.header] Scrolls with the items.
 * @param {React.ReactNode} [props.empty] Shown when there are no items.
 * @param {() => unknown} [props.onRefresh]
 * @param {() => void} [props.onEndReached] Loads the next page.
 * @param {boolean} [props.isLoadingMore]
 */
export function VirtualList({
  items,
  renderItem,
  getKey = (item) => item.id,
  getSectionTitle,
  variant = 'card',
  header,
  empty,
  onRefresh,
  onEndReached,
  isLoadingMore = false,
}) {
  const { colors, spacing } = useTheme();
  const styles = useStyles(createStyles);
  const bottomInset = useContext(ListBottomInsetContext);
  const refreshControl = useRefreshControl(onRefresh);
  const rows = useMemo(() => createRows(items, getSectionTitle), [items, getSectionTitle]);

  if (rows.length === 0) {
    return (
      <View style={styles.container}>
        <ScrollView
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.emptyContent, { paddingBottom: bottomInset }]}
        >
          {header}
          {empty}
        </ScrollView>
      </View>
    );
  }

  return (
    <View style={styles.container}>
      <FlashList
        data={rows}
        keyExtractor={(row) => String(getKey(row.item))}
        renderItem={({ item: row, index }) => (
          <ListRow row={row} variant={variant}>
            {renderItem(row.item, index)}
          </ListRow>
        )}
        ListHeaderComponent={header ? <Stack style={styles.spacedRow}>{header}</Stack> : null}
        ListFooterComponent={
          isLoadingMore ? <ActivityIndicator aria-hidden color={colors.muted} /> : null
        }
        onEndReached={onEndReached}
        refreshControl={refreshControl}
        // With anchoring, an item that arrives at the top would be inserted above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottomInset }}
      />
    </View>
  );
}

const createStyles = ({ colors, radius, spacing }) => ({
  // The negative margin moves the scroll indicator to the screen's edge.
  container: { flex: 1, marginHorizontal: -spacing.lg },
  emptyContent: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  spacedRow: { paddingBottom: spacing.md },
  cell: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastCell: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divider: { marginHorizontal: spacing.lg },
});
