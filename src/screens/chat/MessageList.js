import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList } from 'react-native';

import { EmptyState } from '../../components';
import { useTheme } from '../../theme';

import { MessageBubble } from './MessageBubble';

// A reader who has scrolled up keeps their position. One near the end follows new messages.
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

export function MessageList({ rows, isInGroup, isLoadingOlder, onLoadOlder, onSelect }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const listRef = useRef(null);
  const newestFirstRows = useMemo(() => [...rows].reverse(), [rows]);
  const lastSendingId = newestFirstRows.find((row) => row.state === 'sending')?.id;

  useEffect(() => {
    if (lastSendingId) listRef.current.scrollToOffset({ offset: 0 });
  }, [lastSendingId]);

  if (rows.length === 0) {
    return (
      <EmptyState
        icon="lock-closed-outline"
        title={t('chat.noMessages')}
        message={t('chat.noMessagesHint')}
      />
    );
  }

  // Unlike FlashList, an inverted list stays at its newest row when the keyboard resizes it.
  return (
    <FlatList
      ref={listRef}
      inverted
      data={newestFirstRows}
      renderItem={({ item }) => (
        <MessageBubble row={item} isInGroup={isInGroup} onSelect={onSelect} />
      )}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReached={onLoadOlder}
      ListFooterComponent={
        isLoadingOlder ? <ActivityIndicator aria-hidden color={colors.muted} /> : null
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
