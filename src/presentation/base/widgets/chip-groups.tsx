import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Chip } from './chip';

export function ChipWrap(viewProps: Omit<ViewProps, 'style'>): ReactElement {
  return <View style={styles.wrap} {...viewProps} />;
}

/** One line of chips that scrolls under the horizontal padding of its parent. */
export function ChipScroller({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

interface RadioChipsProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value | undefined;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function RadioChips<Value>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: RadioChipsProps<Value>): ReactElement {
  return (
    <ChipWrap role="radiogroup" aria-label={label}>
      {values.map((value) => (
        <Chip
          key={String(value)}
          role="radio"
          label={getLabel(value)}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </ChipWrap>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  scrollerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
