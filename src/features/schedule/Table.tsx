import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Cents } from '@/shared/domain/money';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { Tap } from '@/shared/ui/Tap';
import { TableRow, useTableLayout } from './TableRow';
import { spokenRow, type TableRowContent } from './tableRows';

const ROWS_ABOVE_CURRENT = 2;

interface TableProps<Item> {
  head: TableRowContent;
  items: readonly Item[];
  current: number;
  largest: { payment: Cents; balance: Cents };
  contentOf: (item: Item) => TableRowContent;
  onPress: (item: Item) => void;
}

export function Table<Item>({
  head,
  items,
  current,
  largest,
  contentOf,
  onPress,
}: TableProps<Item>) {
  const { t, format } = useWording();
  const { bottom } = useSafeAreaInsets();
  const layout = useTableLayout(format.amount(largest.payment), format.amount(largest.balance));
  return (
    <>
      <View aria-hidden>
        <TableRow kind="head" content={head} layout={layout} />
      </View>
      <FlashList
        data={items}
        // It throws on an index past the end.
        initialScrollIndex={Math.max(0, Math.min(current, items.length - 1) - ROWS_ABOVE_CURRENT)}
        contentContainerStyle={{ paddingBottom: bottom }}
        renderItem={({ item, index }) => {
          const content = contentOf(item);
          return (
            <Tap
              aria-label={spokenRow(content, head, t('schedule.paid'))}
              onPress={() => onPress(item)}
            >
              <TableRow kind={index % 2 ? 'striped' : 'plain'} content={content} layout={layout} />
            </Tap>
          );
        }}
      />
    </>
  );
}
