import type { ComponentProps, ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { SPACING } from '../theme/tokens';

interface LayoutProps extends ComponentProps<typeof View> {
  gap?: keyof typeof SPACING | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({ gap = 'sm', align, justify, fill = false, style, ...viewProps }: LayoutProps): ReactElement {
  const layoutStyle = { gap: gap === 'none' ? 0 : SPACING[gap], alignItems: align, justifyContent: justify };
  return <View style={[layoutStyle, fill && { flex: 1 }, style]} {...viewProps} />;
}

export function Row({ wrap = false, style, ...layoutProps }: LayoutProps & { wrap?: boolean }): ReactElement {
  return (
    <Column
      align="center"
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap', maxWidth: '100%' }, style]}
      {...layoutProps}
    />
  );
}
