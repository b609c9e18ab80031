import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';
import { CardRow, getRowPosition, type RowPosition } from './card';
import { SectionLabel } from './section';

interface ListSection<Item> {
  label: string;
  items: readonly Item[];
}

type Cell<Item> =
  { type: 'label'; key: string; label: string } | { type: 'row'; key: string; item: Item; position: RowPosition };

interface SectionListProps<Item> {
  sections: readonly ListSection<Item>[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  footer?: ReactElement | null;
}

/** A virtualised list that displays each section as a labelled card. */
export function SectionList<Item>({
  sections,
  getKey,
  renderRow,
  footer = null,
}: SectionListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Cell<Item>>>(null);
  useScrollToTop(listRef);

  const cells = sections.flatMap(({ label, items }): Cell<Item>[] => [
    { type: 'label', key: label, label },
    ...items.map((item, index): Cell<Item> => ({
      type: 'row',
      key: getKey(item),
      item,
      position: getRowPosition(index, items.length),
    })),
  ]);

  return (
    <FlashList
      ref={listRef}
      data={cells}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.type}
      renderItem={({ item: cell }) =>
        cell.type === 'label' ? (
          <SectionLabel label={cell.label} />
        ) : (
          <CardRow {...cell.position}>{renderRow(cell.item)}</CardRow>
        )
      }
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      // Otherwise a row that is added above the first one stays scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  footer: { paddingTop: SPACING.md },
});
