import { use, useEffect, useRef, useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { TextInput } from 'react-native';
import { useAnnouncement } from '../hooks/use-announcement';
import { CONTROL_HEIGHT, FONT_FAMILIES, RADII, SPACING, TEXT_VARIANTS } from '../theme/tokens';
import { createStylesHook, useTheme } from '../theme/use-theme';
import { AppText } from './app-text';
import { FocusedFieldContext, type FieldView } from './form-scroll-view';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';

export interface TextFieldProps extends Omit<ComponentProps<typeof TextInput>, 'style' | 'onFocus' | 'onBlur'> {
  /** Displayed above the field; with an `icon`, as the placeholder. */
  label: string;
  icon?: IconName;
  error?: string | null | undefined;
  trailing?: ReactNode;
}

export function TextField({ label, icon, error, trailing, ...inputProps }: TextFieldProps): ReactElement {
  const { palette } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useRef<FieldView>(null);
  const setFocusedField = use(FocusedFieldContext);
  useAnnouncement(error);

  // An effect, because autoFocus can focus the input before fieldRef is set.
  useEffect(() => {
    if (!isFocused) return undefined;
    setFocusedField(fieldRef.current);
    return () => setFocusedField(null);
  }, [isFocused, setFocusedField]);

  return (
    <Column ref={fieldRef} gap="xs">
      {!icon && (
        <AppText variant="captionStrong" color="textMuted" aria-hidden>
          {label}
        </AppText>
      )}
      <Row style={[styles.frame, isFocused && styles.focusedFrame, error ? styles.invalidFrame : null]}>
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          placeholder={icon ? label : undefined}
          placeholderTextColor={palette.textMuted}
          cursorColor={palette.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {trailing}
      </Row>
      {error ? (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      ) : null}
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  frame: {
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  focusedFrame: { borderColor: palette.primary },
  invalidFrame: { borderColor: palette.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingVertical: SPACING.md,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: palette.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 104, maxHeight: 180, textAlignVertical: 'top' },
}));
