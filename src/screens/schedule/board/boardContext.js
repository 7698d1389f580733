import { createContext, useContext } from 'react';

export const HEADER_HEIGHT = 44;
export const DRAG_DELAY_MS = 300;
/** Blocks have a fixed size, so their text grows only this far. */
export const MAX_FONT_SCALE = 1.3;

/** `{ scrollX, onOpenShift }`. Its value never changes, so that it re-renders no block. */
export const BoardContext = createContext(null);

export function useBoard() {
  return useContext(BoardContext);
}

export function getFrameStyle({ x, y, width, height }) {
  return { position: 'absolute', left: x, top: y, width, height };
}
