import { createContext, useRef, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { SPACING } from '../theme/tokens';

export type FieldView = ComponentRef<typeof View>;

/** The height below a focused field that stays visible, for its error, suggestions or button. */
const REVEALED_HEIGHT = 140;

/** A field reports its view when it gains the focus, and null when it loses it. */
export const FocusedFieldContext = createContext<(field: FieldView | null) => void>(() => undefined);

/** Keeps the focused field in view when the keyboard shrinks this view or content appears below the field. */
export function FormScrollView({ children, contentContainerStyle, ...scrollProps }: ScrollViewProps): ReactElement {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<FieldView>(null);
  const fieldRef = useRef<FieldView>(null);
  const viewportRef = useRef({ offset: 0, height: Infinity });

  function revealField(): void {
    if (contentRef.current === null) return;
    fieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = Math.min(top - SPACING.sm, top + height + REVEALED_HEIGHT - viewportRef.current.height);
      if (y > viewportRef.current.offset) scrollRef.current?.scrollTo({ y, animated: false });
    });
  }

  function setFocusedField(field: FieldView | null): void {
    fieldRef.current = field;
    revealField();
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      contentContainerStyle={{ flexGrow: 1 }}
      onContentSizeChange={revealField}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealField();
      }}
      {...scrollProps}
    >
      <View ref={contentRef} style={contentContainerStyle}>
        <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}
