import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '../theme/tokens';
import { createStylesHook } from '../theme/use-theme';

export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

export function getRowPosition(index: number, rowCount: number): RowPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

/** One row of a card. Each row draws its own part of the outline, so a virtualised list can render it alone. */
export function CardRow({ isFirst, isLast, children }: PropsWithChildren<RowPosition>): ReactElement {
  const styles = useStyles();
  return <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>{children}</View>;
}

export function Card({ isPadded = true, children }: PropsWithChildren<{ isPadded?: boolean }>): ReactElement {
  const styles = useStyles();
  return <View style={[styles.row, styles.firstRow, styles.lastRow, isPadded && styles.padded]}>{children}</View>;
}

/** A card with a divider between its children. */
export function CardList({ children }: PropsWithChildren): ReactElement {
  const rowCount = Children.count(children);
  return (
    <View>
      {Children.map(children, (child, index) => (
        <CardRow {...getRowPosition(index, rowCount)}>{child}</CardRow>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  padded: { padding: SPACING.md, gap: SPACING.sm },
}));
