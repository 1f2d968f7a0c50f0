import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, type StyleProp, TextInput, View, type ViewStyle } from 'react-native';

import { SPACING } from '@/theme/spacing';

interface FormScrollViewProps {
  isKeyboardVisible: boolean;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Keeps the focused input in view when the keyboard shrinks this view or a multiline input grows.
 * iOS scrolls only at the moment of focus, which is before either.
 */
export function FormScrollView({
  isKeyboardVisible,
  contentStyle,
  children,
}: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);

  function scrollToFocusedInput(): void {
    if (!isKeyboardVisible || !contentRef.current) {
      return;
    }
    const focusedInput = TextInput.State.currentlyFocusedInput();
    focusedInput?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const hiddenHeight = top + height + SPACING.md - viewportHeightRef.current;
      if (hiddenHeight > 0) {
        scrollViewRef.current?.scrollTo({ y: hiddenHeight });
      }
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToFocusedInput}
      onLayout={({ nativeEvent }) => {
        viewportHeightRef.current = nativeEvent.layout.height;
        scrollToFocusedInput();
      }}
    >
      <View ref={contentRef} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
