import { type ReactElement, useRef } from 'react';
import {
  type AccessibilityActionEvent,
  type GestureResponderEvent,
  StyleSheet,
  View,
} from 'react-native';

import { getBandIndex } from './axis';

const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface BandSelection {
  /** The chart's name. */
  label: string;
  selectedIndex: number;
  /** What a screen reader announces for the selected band. */
  selectedText: string;
  onSelect: (index: number) => void;
}

interface BandSelectorProps extends BandSelection {
  bandCount: number;
  /** Columns run left to right and also follow a sideways drag. Rows run top to bottom. */
  bands: 'columns' | 'rows';
}

/** Covers a plot and selects one of its equal bands, by touch or by a screen reader's swipe. */
export function BandSelector({
  label,
  selectedIndex,
  selectedText,
  onSelect,
  bandCount,
  bands,
}: BandSelectorProps): ReactElement {
  const sizeRef = useRef({ width: 1, height: 1 });
  const touchStartRef = useRef({ pageX: 0, pageY: 0, left: 0, top: 0 });

  function selectTouchedBand({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    // `locationX` is relative to whichever view is under the finger, so only the first is reliable.
    const { left, top } = touchStartRef.current;
    const { width, height } = sizeRef.current;
    const position = bands === 'columns' ? (pageX - left) / width : (pageY - top) / height;
    onSelect(getBandIndex(position, bandCount));
  }

  function handleGrant({ nativeEvent }: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY } = nativeEvent;
    touchStartRef.current = { pageX, pageY, left: pageX - locationX, top: pageY - locationY };
  }

  function handleMove(event: GestureResponderEvent): void {
    const distanceX = Math.abs(event.nativeEvent.pageX - touchStartRef.current.pageX);
    const distanceY = Math.abs(event.nativeEvent.pageY - touchStartRef.current.pageY);
    if (bands === 'columns' && distanceX > Math.max(DRAG_THRESHOLD, distanceY)) {
      selectTouchedBand(event);
    }
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const index = selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1);
    if (index >= 0 && index < bandCount) {
      onSelect(index);
    }
  }

  return (
    <View
      accessible
      // iOS derives its adjustable trait only from this name, not from role="slider".
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={selectedText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onLayout={({ nativeEvent }) => {
        sizeRef.current = nativeEvent.layout;
      }}
      // A scroll view that takes over the touch ends it without a release, so scrolling selects nothing.
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
      onResponderRelease={selectTouchedBand}
      style={StyleSheet.absoluteFill}
    />
  );
}
