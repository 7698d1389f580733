import { Modal, Pressable, StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';

/** A dimmed native modal that a tap outside its content or Android's back button closes. */
export function ModalBackdrop({ label, onClose, style, children }) {
  const styles = useStyles(createStyles);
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
      <View style={[styles.backdrop, style]} onAccessibilityEscape={onClose}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        {children}
      </View>
    </Modal>
  );
}

const createStyles = ({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
});
