import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../../components';
import { useServices } from '../../../hooks/useServices';
import { moveItem } from '../../../lib/checkpointOrder';
import { useStyles } from '../../../theme';

function SortableRow({ index, rowCount, shownIndex, isDragged, onHover, onDrop, children }) {
  const styles = useStyles(createStyles);
  const [rowHeight, setRowHeight] = useState(1);
  const startY = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const hoveredIndex = useSharedValue(index);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  const panGesture = Gesture.Pan()
    .minDistance(1)
    .onBegin(({ absoluteY }) => {
      startY.set(absoluteY);
      hoveredIndex.set(index);
      scheduleOnRN(onHover, index);
    })
    // `translationY` leaves out the distance that the finger moves before the pan activates.
    .onUpdate(({ absoluteY }) => {
      const minOffset = -index * rowHeight;
      const maxOffset = (rowCount - 1 - index) * rowHeight;
      const offset = Math.min(Math.max(absoluteY - startY.get(), minOffset), maxOffset);
      offsetY.set(offset);
      const nextIndex = index + Math.round(offset / rowHeight);
      if (nextIndex === hoveredIndex.get()) return;
      hoveredIndex.set(nextIndex);
      scheduleOnRN(onHover, nextIndex);
    })
    .onFinalize((_, isCompleted) => {
      offsetY.set(0);
      scheduleOnRN(onDrop, isCompleted ? hoveredIndex.get() : index);
    });

  const shiftStyle = { transform: [{ translateY: (shownIndex - index) * rowHeight }] };
  return (
    <View
      style={isDragged ? styles.raised : shiftStyle}
      onLayout={(event) => setRowHeight(event.nativeEvent.layout.height)}
    >
      <Animated.View style={[styles.row, isDragged && styles.draggedRow, dragStyle]}>
        {children}
        <GestureDetector gesture={panGesture}>
          <View aria-hidden collapsable={false} testID="drag-handle" style={styles.handle}>
            <Icon name="reorder-three" size="lg" color="muted" />
          </View>
        </GestureDetector>
      </Animated.View>
    </View>
  );
}

/**
 * Rows of equal height that can be reordered by their handles. Screen readers skip the handles, so
 * a row must offer its own way to move.
 *
 * @param {{ items: unknown[], renderItem: (item: unknown, index: number) => React.ReactNode,
 *   onMove: (fromIndex: number, toIndex: number) => void }} props
 */
export function SortableList({ items, renderItem, onMove }) {
  const { haptics } = useServices();
  const [drag, setDrag] = useState(null);
  const indexes = items.map((_, index) => index);
  const shownOrder = drag ? moveItem(indexes, drag.fromIndex, drag.toIndex) : indexes;

  function handleHover(fromIndex, toIndex) {
    haptics.vibrate('tap');
    setDrag({ fromIndex, toIndex });
  }

  function handleDrop(fromIndex, toIndex) {
    setDrag(null);
    if (toIndex !== fromIndex) onMove(fromIndex, toIndex);
  }

  return items.map((item, index) => (
    <SortableRow
      key={index}
      index={index}
      rowCount={items.length}
      shownIndex={shownOrder.indexOf(index)}
      isDragged={drag?.fromIndex === index}
      onHover={(toIndex) => handleHover(index, toIndex)}
      onDrop={(toIndex) => handleDrop(index, toIndex)}
    >
      {renderItem(item, index)}
    </SortableRow>
  ));
}

const createStyles = ({ colors, shadows, size }) => ({
  raised: { zIndex: 1 },
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  draggedRow: { ...shadows.floating, backgroundColor: colors.primarySoft },
  handle: { width: size.button, alignItems: 'center', justifyContent: 'center' },
});
