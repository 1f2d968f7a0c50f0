import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';

const FADE_DURATION_MS = 200;

interface DialogWindowProps {
  label: string;
  /** Called for Android's back button. */
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * On iOS a `Modal` is a view controller, and UIKit ignores a sheet's dismissal or a second dialog
 * during its transition. An overlay is a plain view, so it can close in the same commit as a sheet.
 */
function OverlayWindow({ children }: DialogWindowProps): ReactElement {
  return (
    <FullWindowOverlay>
      <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} style={StyleSheet.absoluteFill}>
        {children}
      </Animated.View>
    </FullWindowOverlay>
  );
}

function ModalWindow({ label, onRequestClose, children }: DialogWindowProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}

/** Shows `children` above every screen and sheet. */
export const DialogWindow = Platform.OS === 'ios' ? OverlayWindow : ModalWindow;
