import { usePagedQuery } from '../../hooks/usePagedQuery';

/** The tab's badge keeps this list subscribed, so every conversation can be opened offline. */
export function useConversations() {
  return usePagedQuery('listConversations', {}, { loadAll: true });
}

export function useUnreadMessageCount() {
  return useConversations().items.reduce((sum, { unread_count: count }) => sum + count, 0);
}
