import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useRefreshControl } from '../hooks';
import { spacing } from '../theme';
import { Column } from './layout.component';
import { GroupedRow } from './list-group.component';
import { SectionHeader } from './section-header.component';

export interface CardSection {
  title: string;
  /** Each row needs a key. A section without rows is left out. */
  rows: ReactElement[];
  /** Draws the rows as one card. Otherwise each row is a card of its own. */
  isGrouped?: boolean;
}

interface CardSectionListProps {
  sections: CardSection[];
  /** Spans the full width above `header`: a map. */
  cover?: ReactNode;
  header?: ReactNode;
  /** Shown when no section has rows. */
  placeholder?: ReactElement;
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
}

/** A virtualised list of titled sections that fills a screen's body. */
export function CardSectionList({
  sections,
  cover,
  header,
  placeholder,
  footer,
  onRefresh,
  onEndReached,
}: CardSectionListProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <SectionList
      sections={sections
        .filter(({ rows }) => rows.length > 0)
        .map(({ rows, ...section }) => ({
          ...section,
          key: section.title,
          data: rows,
        }))}
      keyExtractor={row => String(row.key)}
      renderSectionHeader={({ section }) => (
        <View style={[styles.inset, styles.title]}>
          <SectionHeader title={section.title} />
        </View>
      )}
      renderItem={({ item, index, section }) =>
        section.isGrouped ? (
          <View style={styles.inset}>
            <GroupedRow
              isFirst={index === 0}
              isLast={index === section.data.length - 1}
            >
              {item}
            </GroupedRow>
          </View>
        ) : (
          <View style={[styles.inset, index > 0 && styles.separated]}>
            {item}
          </View>
        )
      }
      ListHeaderComponent={
        <>
          {cover}
          <Column style={[styles.inset, styles.header]}>{header}</Column>
        </>
      }
      ListEmptyComponent={
        <View style={[styles.inset, styles.placeholder]}>{placeholder}</View>
      }
      ListFooterComponent={
        footer ? (
          <View style={[styles.inset, styles.separated]}>{footer}</View>
        ) : null
      }
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      stickySectionHeadersEnabled={false}
      initialNumToRender={20}
      windowSize={7}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.lg },
  inset: { paddingHorizontal: spacing.lg },
  header: { paddingTop: spacing.lg },
  title: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  separated: { paddingTop: spacing.md },
  placeholder: { flexGrow: 1, paddingTop: spacing.md },
});
