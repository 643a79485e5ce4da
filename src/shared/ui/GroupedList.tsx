import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from './List';
import { useContentPadding } from './Page';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';

interface GroupedListProps<Item> {
  groups: { title?: string; items: readonly Item[] }[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
}

/** Cards of rows for lists that can grow long: only what is in view is drawn. */
export function GroupedList<Item>({
  groups,
  keyOf,
  renderRow,
  header,
  footer,
}: GroupedListProps<Item>) {
  const styles = useStyles();
  const cells = groups.flatMap(({ title, items }) =>
    items.map((item, position) => ({
      item,
      title,
      isFirst: position === 0,
      isLast: position === items.length - 1,
    })),
  );

  return (
    <FlashList
      data={cells}
      tabIndex={0}
      keyExtractor={({ item }) => keyOf(item)}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={useContentPadding()}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListFooterComponent={footer && <View style={styles.apart}>{footer}</View>}
      renderItem={({ item: { item, title, isFirst, isLast } }) => (
        <View style={isFirst && styles.apart}>
          {isFirst && title && (
            <Text variant="label" role="heading" aria-level={2} style={styles.title}>
              {title}
            </Text>
          )}
          <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
            {!isFirst && <Divider />}
            {renderRow(item)}
          </View>
        </View>
      )}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  apart: { paddingTop: space.lg },
  title: { marginBottom: space.sm },
  cell: {
    paddingHorizontal: space.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
