import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../theme/palette';
import { TEXT_VARIANTS, type TextVariant } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';

/** Text scales with the system setting up to this size, so that titles leave room for the content. */
const MAX_SCALED_FONT_SIZE = 44;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'auto' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align = 'auto',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { palette } = useTheme();
  const variantStyle = TEXT_VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / variantStyle.fontSize}
      style={[variantStyle, { color: palette[color], textAlign: align, flexShrink: 1 }, style]}
      {...textProps}
    />
  );
}
