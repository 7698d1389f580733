export const STATE_TONES = {
  draft: 'neutral',
  open: 'warning',
  published: 'primary',
  in_progress: 'success',
  completed: 'success',
  cancelled: 'danger',
};

/** Returns the shift's status, or `open` for a published shift without a guard. */
export function getShiftState(shift) {
  return shift.status === 'published' && shift.guard_id === null ? 'open' : shift.status;
}
