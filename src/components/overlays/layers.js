import { useEffect } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** A transparent native modal. System dialogs, such as the share sheet, open above it. */
export function ModalLayer({ label, onClose, children }) {
  return (
    // Without a native animation, iOS can present the next modal as soon as this one closes.
    <Modal
      transparent
      animationType="none"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

/**
 * Covers the window, including modal screens and sheets. Takes the props of ModalLayer.
 *
 * On iOS it is a view, not a modal: a view controller presents only one modal, and dismissing two
 * nested modals at once can leave the outer one blocking all touches.
 */
export function TopLayer(props) {
  // The keyboard has its own window, which would cover the layer's buttons.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  if (Platform.OS === 'ios') return <FullWindowOverlay>{props.children}</FullWindowOverlay>;
  return <ModalLayer {...props} />;
}
