/** The part of a drag that runs on the UI thread: tracking the finger, snapping and scrolling. */
import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { scrollTo, useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp, findRowIndex, getEdgeScrollSpeed } from '../../../lib/schedule/geometry';

import { DRAG_DELAY_MS, HEADER_HEIGHT } from './boardContext';

const ORIGIN = { x: 0, y: 0 };
const FRAME_MS = 16;

/**
 * @param {object} options
 * @param {boolean} options.isDragging Turns edge scrolling on.
 * @param {(point: { x: number, y: number }, cell: object) => void} options.onStart
 * @param {(cell: object) => void} options.onCellChange
 * @param {(cell: object | null) => void} options.onEnd Gets null if the system cancelled the drag.
 * @returns The gesture, the `onLayout` of its view, and `finger`, the position in the
 *   viewport of the rows.
 */
export function useDragGesture({ layout, scroll, isDragging, onStart, onCellChange, onEnd }) {
  const { ref: horizontalRef, offset: scrollX } = scroll.horizontal;
  const { ref: verticalRef, offset: scrollY } = scroll.vertical;
  const { stepWidth, pinnedWidth, viewportWidth, width, height } = layout;
  const rowTops = layout.rows.map((row) => row.top);
  const viewportHeight = useSharedValue(Infinity);
  const finger = useSharedValue(ORIGIN);
  const startFinger = useSharedValue(ORIGIN);
  const startX = useSharedValue(0);
  const lastCell = useSharedValue(null);

  function moveFinger(event) {
    'worklet';
    finger.set({ x: event.x, y: event.y - HEADER_HEIGHT });
  }

  function getCell() {
    'worklet';
    const x = clamp(finger.get().x, 0, viewportWidth) + scrollX.get();
    const y = clamp(finger.get().y, 0, viewportHeight.get()) + scrollY.get();
    return {
      rowIndex: findRowIndex(rowTops, y),
      stepCount: Math.round((x - startX.get()) / stepWidth),
    };
  }

  function reportCellChange() {
    'worklet';
    const cell = getCell();
    const previousCell = lastCell.get();
    if (cell.rowIndex !== previousCell?.rowIndex || cell.stepCount !== previousCell?.stepCount) {
      lastCell.set(cell);
      scheduleOnRN(onCellChange, cell);
    }
  }

  const edgeScrolling = useFrameCallback(({ timeSincePreviousFrame: elapsedMs }) => {
    const getDistance = (axis, minimum, maximum) => {
      const positions = { position: finger.get()[axis], startPosition: startFinger.get()[axis] };
      return getEdgeScrollSpeed({ ...positions, minimum, maximum }) * (elapsedMs ?? FRAME_MS);
    };
    const distanceX = getDistance('x', pinnedWidth, viewportWidth);
    const distanceY = getDistance('y', 0, viewportHeight.get());
    const x = clamp(scrollX.get() + distanceX, 0, width - viewportWidth);
    const y = clamp(scrollY.get() + distanceY, 0, Math.max(height - viewportHeight.get(), 0));
    if (x !== scrollX.get()) scrollTo(horizontalRef, x, 0, false);
    if (y !== scrollY.get()) scrollTo(verticalRef, 0, y, false);
    reportCellChange();
  }, false);
  useEffect(() => edgeScrolling.setActive(isDragging), [edgeScrolling, isDragging]);

  const gesture = Gesture.Pan()
    .withTestId('schedule-drag')
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onStart((event) => {
      moveFinger(event);
      startFinger.set(finger.get());
      const { x, y } = startFinger.get();
      if (x < pinnedWidth || y < 0) return;
      startX.set(x + scrollX.get());
      lastCell.set(getCell());
      scheduleOnRN(onStart, { x: startX.get(), y: y + scrollY.get() }, lastCell.get());
    })
    .onUpdate((event) => {
      moveFinger(event);
      reportCellChange();
    })
    .onEnd((event, isSuccessful) => {
      moveFinger(event);
      scheduleOnRN(onEnd, isSuccessful ? getCell() : null);
    });

  const onLayout = (event) => viewportHeight.set(event.nativeEvent.layout.height - HEADER_HEIGHT);
  return { gesture, onLayout, finger };
}
