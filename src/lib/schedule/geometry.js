/**
 * What the week and day layouts share. Coordinates are points from the top left corner of the
 * scrolled content, below the pinned header.
 *
 * @typedef {{ x: number, y: number, width: number, height: number }} Frame
 * @typedef {{ shift: object, caption: string | null, frame: Frame }} Block `frame.y` is relative to
 *   the block's row.
 * @typedef {{ key: string, top: number, height: number, blocks: Block[] }} Row
 * @typedef {{ rowIndex: number, stepCount: number }} Cell The row under the finger, and how many
 *   days or quarter hours the finger has moved sideways.
 * @typedef {{ shifts: object[], frame: Frame }} Proposal What a drop would save, and where.
 * @typedef {object} Layout
 * @property {Row[]} rows
 * @property {number} width
 * @property {number} height
 * @property {number} stepWidth
 * @property {number} pinnedWidth The width of the labels that cover the viewport's left edge.
 * @property {number} initialScrollX
 * @property {(block: Block, cell: Cell) => Proposal} proposeMove
 * @property {(origin: { x: number, row: Row }, cell: Cell) => Proposal} proposeNewShifts
 */

export const BLOCK_GAP = 4;
const EDGE_SIZE = 40;
const MAX_SCROLL_POINTS_PER_MS = 0.6;

export function clamp(value, minimum, maximum) {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

/** Gives each row its `top`, and returns the rows with their total height. */
export function stackRows(rows) {
  let height = 0;
  const stackedRows = rows.map((row) => {
    height += row.height;
    return { ...row, top: height - row.height };
  });
  return { rows: stackedRows, height };
}

/** A `y` outside the rows gives the nearest one. */
export function findRowIndex(rowTops, y) {
  'worklet';
  const nextIndex = rowTops.findIndex((top) => top > y);
  return nextIndex === -1 ? rowTops.length - 1 : Math.max(nextIndex - 1, 0);
}

/** The gap around a block counts as part of it, so that a near miss adds no shift. */
export function findBlock(row, point) {
  const isWithin = (value, start, size) =>
    value >= start - BLOCK_GAP / 2 && value <= start + size + BLOCK_GAP / 2;
  return row.blocks.find(
    ({ frame }) =>
      isWithin(point.x, frame.x, frame.width) && isWithin(point.y - row.top, frame.y, frame.height),
  );
}

/**
 * Returns the points per millisecond to scroll along one axis, negative towards the start. Only an
 * edge that the finger has moved towards scrolls, so lifting a block near one leaves the view still.
 */
export function getEdgeScrollSpeed({ position, startPosition, minimum, maximum }) {
  'worklet';
  const startEdge = Math.min(minimum + EDGE_SIZE, startPosition);
  const endEdge = Math.max(maximum - EDGE_SIZE, startPosition);
  const depth = position - clamp(position, startEdge, endEdge);
  return clamp(depth / EDGE_SIZE, -1, 1) * MAX_SCROLL_POINTS_PER_MS;
}
