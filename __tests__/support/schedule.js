import { act, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { addDaysToDate, fromLocalDateTime, getWeekDates, toLocalDate } from '../../src/lib/time';
import { HEADER_HEIGHT } from '../../src/screens/schedule/board/boardContext';

const ZONE = 'Europe/Berlin';

/** The local date at `dayIndex` of the week that the Schedule tab opens on. */
export function getWeekDate(dayIndex) {
  return addDaysToDate(getWeekDates(toLocalDate(Date.now(), ZONE), 0)[0], dayIndex);
}

/** Returns `start_at` and `end_at` in the form in which the server answers them. */
export function getShiftTimes(dayIndex, startTime, endTime) {
  const toInstant = (time) =>
    fromLocalDateTime(getWeekDate(dayIndex), time, ZONE).replace('.000', '');
  return { start_at: toInstant(startTime), end_at: toInstant(endTime) };
}

const getStyle = (element) => StyleSheet.flatten(element.props.style);

/** The vertical centre of a row, in the coordinates of the gesture. */
export function getRowY(rowIndex) {
  const heights = screen.getAllByTestId('schedule-row').map((row) => getStyle(row).height);
  const top = heights.slice(0, rowIndex).reduce((sum, height) => sum + height, HEADER_HEIGHT);
  return top + heights[rowIndex] / 2;
}

/** Resolves to the centre and width of the block whose label matches. */
export async function findBlockPosition(labelPattern) {
  const { left, top, width, height } = getStyle(await screen.findByLabelText(labelPattern));
  const rows = screen.getAllByTestId('schedule-row');
  const rowIndex = rows.findIndex((row) => within(row).queryByLabelText(labelPattern));
  const rowTop = getRowY(rowIndex) - getStyle(rows[rowIndex]).height / 2;
  return { x: left + width / 2, y: rowTop + top + height / 2, width };
}

// `fireGestureHandler` always runs a gesture to its end, so it cannot show one in progress.
function sendGestureEvent(callbackName, ...callbackArguments) {
  return act(async () => {
    getByGestureTestId('schedule-drag').handlers[callbackName](...callbackArguments);
    await new Promise((resolve) => setTimeout(resolve));
  });
}

/** Lifts at `from` and moves to `to`. Resolves to `{ drop, cancel }`. */
export async function startDrag(from, to) {
  const target = { ...from, ...to };
  await sendGestureEvent('onStart', from);
  await sendGestureEvent('onUpdate', target);
  return {
    drop: () => sendGestureEvent('onEnd', target, true),
    cancel: () => sendGestureEvent('onEnd', target, false),
  };
}

export async function dragAndDrop(from, to) {
  await (await startDrag(from, to)).drop();
}
