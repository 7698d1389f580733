export const MAX_ROUTE_LENGTH = 200;

export function moveItem(items, fromIndex, toIndex) {
  const otherItems = items.filter((_, index) => index !== fromIndex);
  return [...otherItems.slice(0, toIndex), items[fromIndex], ...otherItems.slice(toIndex)];
}

/** A route may visit a checkpoint again, but not twice in a row. */
export function repeatsPrevious(checkpointIds, index) {
  return index > 0 && checkpointIds[index] === checkpointIds[index - 1];
}

export function hasAdjacentRepeat(checkpointIds) {
  return checkpointIds.some((_, index) => repeatsPrevious(checkpointIds, index));
}
