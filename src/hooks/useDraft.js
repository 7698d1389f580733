import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { clearDraft, saveDraft } from '../store/draftsSlice';

/** A JSON value that the phone keeps for the signed-in user across restarts. */
export function useDraft(key) {
  const dispatch = useDispatch();
  const userId = useSelector((state) => state.session.userId);
  return {
    draft: useSelector((state) => state.drafts[userId]?.[key]),
    saveDraft: useCallback(
      (value) => dispatch(saveDraft({ userId, key, value })),
      [dispatch, userId, key],
    ),
    clearDraft: useCallback(() => dispatch(clearDraft({ userId, key })), [dispatch, userId, key]),
  };
}
