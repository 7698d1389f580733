import { Pressable, StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';

import { ModalLayer, TopLayer } from './layers';

/**
 * A dimmed layer that a tap outside its content or Android's back button closes.
 *
 * @param {{ isTopLayer: boolean }} props Pass true if another modal can be open below it.
 */
export function ModalBackdrop({ label, isTopLayer, onClose, style, children }) {
  const styles = useStyles(createStyles);
  const Layer = isTopLayer ? TopLayer : ModalLayer;
  return (
    <Layer label={label} onClose={onClose}>
      <View style={[styles.backdrop, style]} onAccessibilityEscape={onClose}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        {children}
      </View>
    </Layer>
  );
}

const createStyles = ({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
});
