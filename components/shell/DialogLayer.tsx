import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, View } from 'react-native';

interface Props {
  label: string;
  /** For Android's back button and a browser's Escape key. */
  onDismiss: () => void;
  children: ReactNode;
}

/** Covers the whole app. iOS gets a plain view, since it can refuse a modal that opens while the last one is closing. */
export function DialogLayer({ label, onDismiss, children }: Props): ReactElement {
  return Platform.OS === 'ios' ? (
    <View aria-modal onAccessibilityEscape={onDismiss} className="absolute inset-0">
      {children}
    </View>
  ) : (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
