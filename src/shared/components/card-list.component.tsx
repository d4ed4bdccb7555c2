import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useRefreshControl } from '../hooks';
import { spacing } from '../theme';
import { GroupedRow } from './list-group.component';

interface CardListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** `grouped` draws the rows as one card; `separate` only spaces items that are cards. */
  layout?: 'grouped' | 'separate';
  header?: ReactNode;
  footer?: ReactElement | null;
  /** Shown when `items` is empty: a `QueryPlaceholder` or an `EmptyState`. */
  placeholder?: ReactElement;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
}

/** A virtualised list that fills a screen's body. */
export function CardList<Item>({
  items,
  getKey,
  renderItem,
  layout = 'grouped',
  header,
  footer,
  placeholder,
  onRefresh,
  onEndReached,
}: CardListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) =>
        layout === 'grouped' ? (
          <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
            {renderItem(item, index)}
          </GroupedRow>
        ) : (
          <View style={index > 0 && styles.separated}>
            {renderItem(item, index)}
          </View>
        )
      }
      ListHeaderComponent={
        header ? (
          <View style={styles.header}>
            {header}
            {/* The gap before this view spaces the list, unless `header` renders nothing. */}
            <View />
          </View>
        ) : null
      }
      ListFooterComponent={
        footer ? <View style={styles.separated}>{footer}</View> : null
      }
      ListEmptyComponent={placeholder}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
  header: { gap: spacing.md },
  separated: { paddingTop: spacing.md },
});
