/** The part of a drag that runs in React. It renders only when the finger enters another cell. */
import { useContext, useRef, useState } from 'react';

import { OverlayActionsContext } from '../../../components/overlays/overlayContexts';
import { useServices } from '../../../hooks/useServices';
import { findBlock } from '../../../lib/schedule/geometry';

export function useDragSession({ layout, onLiftShift, onMoveShift, onAddShifts }) {
  const { haptics } = useServices();
  const { hideToast } = useContext(OverlayActionsContext);
  const [drag, setDrag] = useState(null);
  // A short drag can end before its start has rendered.
  const originRef = useRef(null);

  function createProposal(origin, cell) {
    // A live update can remove rows during the drag.
    const rowIndex = Math.min(cell.rowIndex, layout.rows.length - 1);
    return origin.block
      ? layout.proposeMove(origin.block, { ...cell, rowIndex })
      : layout.proposeNewShifts(origin, cell);
  }

  function onCellChange(cell) {
    const origin = originRef.current;
    if (origin) setDrag({ origin, proposal: createProposal(origin, cell) });
  }

  function onStart(point, cell) {
    const row = layout.rows[cell.rowIndex];
    const block = findBlock(row, point);
    if (block && !onLiftShift(block.shift)) return;
    haptics.vibrate('tap');
    // The toast of the previous drop would cover the banner that names a conflict.
    hideToast();
    originRef.current = { ...point, row, block };
    onCellChange(cell);
  }

  function onEnd(cell) {
    const origin = originRef.current;
    originRef.current = null;
    setDrag(null);
    if (!origin || !cell) return;
    const { shifts } = createProposal(origin, cell);
    if (origin.block) {
      onMoveShift(origin.block.shift, shifts[0]);
    } else {
      onAddShifts(shifts);
    }
  }

  return { drag, onStart, onCellChange, onEnd };
}
