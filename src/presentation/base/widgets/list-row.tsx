import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Column } from './layout';
import { Touchable, type TouchableProps } from './touchable';

export interface ListRowProps extends PropsWithChildren {
  /** What a screen reader says for the whole row. */
  label: string;
  leading?: ReactNode;
  /** Static content at the end of the row, such as an amount or a chevron. */
  trailing?: ReactNode;
  /** Buttons at the end of the row. They are siblings of the row's own button, so screen readers reach each. */
  actions?: ReactNode;
  /** Makes the row pressable. */
  touchableProps?: TouchableProps;
}

export function ListRow({ label, leading, trailing, actions, touchableProps, children }: ListRowProps): ReactElement {
  const contentStyle = [styles.content, actions ? styles.contentBeforeActions : null];
  const content = (
    <>
      {leading}
      <Column gap="none" fill>
        {children}
      </Column>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </>
  );
  return (
    <View style={styles.row}>
      {touchableProps ? (
        <Touchable aria-label={label} style={contentStyle} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={label} style={contentStyle}>
          {content}
        </View>
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 46,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  contentBeforeActions: { paddingRight: 0 },
  trailing: { maxWidth: '40%' },
});
