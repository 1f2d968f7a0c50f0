import type { NativeStackNavigationOptions } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import {
  type GestureResponderEvent,
  Platform,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS } from '@/theme/spacing';

import { closeScreen } from './navigation';
import { Scrim } from './scrim';

const ENTRANCE_OFFSET = 120;
const CLOSING_DRAG_DISTANCE = 80;
const SLIDE_DURATION_MS = 220;

/**
 * Android's `formSheet` ignores `usePreventRemove`: a swipe hides it before the form can ask about
 * unsaved input, and it cannot be shown again. There, `AndroidSheetFrame` draws the sheet instead.
 */
export const SHEET_ROUTE_OPTIONS: NativeStackNavigationOptions =
  Platform.OS === 'android'
    ? { headerShown: false, presentation: 'transparentModal', animation: 'fade' }
    : {
        headerShown: false,
        presentation: 'formSheet',
        sheetAllowedDetents: 'fitToContents',
        sheetCornerRadius: RADIUS.sheet,
      };

interface SheetFrameProps {
  style: StyleProp<ViewStyle>;
  keyboardHeight: number;
  header: ReactNode;
  children: ReactNode;
}

/** The system positions, dims and drags a `formSheet`, and lifts it above the keyboard. */
function SystemSheetFrame({ style, header, children }: SheetFrameProps): ReactElement {
  return (
    <View style={style}>
      {header}
      {children}
    </View>
  );
}

function AndroidSheetFrame({
  style,
  keyboardHeight,
  header,
  children,
}: SheetFrameProps): ReactElement {
  const dragStartYRef = useRef(0);
  const offset = useSharedValue(ENTRANCE_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, { duration: SLIDE_DURATION_MS })), [offset]);

  function getDragDistance({ nativeEvent }: GestureResponderEvent): number {
    return Math.max(nativeEvent.pageY - dragStartYRef.current, 0);
  }

  function resetOffset(delayMs: number): void {
    offset.set(withDelay(delayMs, withTiming(0, { duration: SLIDE_DURATION_MS })));
  }

  function handleRelease(event: GestureResponderEvent): void {
    const isClosing = getDragDistance(event) > CLOSING_DRAG_DISTANCE;
    // A form can refuse to close, so the sheet returns if it is still mounted after the delay.
    resetOffset(isClosing ? SLIDE_DURATION_MS : 0);
    if (isClosing) {
      closeScreen();
    }
  }

  return (
    <View style={[styles.container, { paddingBottom: keyboardHeight }]}>
      <Scrim onPress={closeScreen} />
      <Animated.View style={[style, offsetStyle]}>
        {/* Only the header drags: a responder around the scroll view would intercept its touches. */}
        <View
          onStartShouldSetResponder={() => true}
          onResponderGrant={({ nativeEvent }) => {
            dragStartYRef.current = nativeEvent.pageY;
          }}
          onResponderMove={(event) => offset.set(getDragDistance(event))}
          onResponderRelease={handleRelease}
          onResponderTerminate={() => resetOffset(0)}
        >
          {header}
        </View>
        {children}
      </Animated.View>
    </View>
  );
}

/** The outer view of a route that is presented with `SHEET_ROUTE_OPTIONS`. */
export const SheetFrame = Platform.OS === 'android' ? AndroidSheetFrame : SystemSheetFrame;

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
});
