import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill, Row, Stack, Text, Touchable } from '../../components';
import { useConnection } from '../../hooks/useConnection';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../lib/text';
import { useStyles } from '../../theme';

/**
 * @param {{ row: import('../../lib/chatMessages').MessageRow, isInGroup: boolean,
 *   onSelect: (row: object) => void }} props A received or failed message can be selected.
 */
export const MessageBubble = memo(function MessageBubble({ row, isInGroup, onSelect }) {
  const { t } = useTranslation();
  const { formatTime, formatRelativeDate } = useFormat();
  const { isOnline } = useConnection();
  const styles = useStyles(createStyles);
  const { state, text } = row;
  const isOwn = state !== 'received';
  const isRemoved = text === null;
  const isSelectable = state === 'failed' || (!isOwn && !isRemoved);
  const hasTime = state !== 'sending' && state !== 'failed';
  const stateKey = state === 'sending' && !isOnline ? 'waiting' : state;
  const Bubble = isSelectable ? Touchable : View;
  const select = () => onSelect(row);
  const textColor = isOwn ? 'onPrimary' : 'text';

  return (
    <Stack gap="xs" align={isOwn ? 'flex-end' : 'flex-start'} style={styles.row}>
      {row.isFirstOfDay && (
        <Row justify="center" style={styles.day}>
          <Pill label={formatRelativeDate(row.createdAt)} />
        </Row>
      )}
      {isInGroup && !isOwn && row.isFirstOfSender && (
        <Text variant="caption" color="muted" numberOfLines={1} style={styles.inset}>
          {row.senderName}
        </Text>
      )}
      <Bubble
        {...(isSelectable && { onPress: select, onLongPress: select })}
        style={[styles.bubble, isOwn ? styles.own : styles.received, isRemoved && styles.removed]}
      >
        <Text color={isRemoved ? 'muted' : textColor}>{text ?? t('chat.removed')}</Text>
      </Bubble>
      <Text
        variant="label"
        weight="regular"
        color={state === 'failed' ? 'danger' : 'muted'}
        style={styles.inset}
      >
        {joinDetails(hasTime && formatTime(row.createdAt), isOwn && t(`chat.states.${stateKey}`))}
      </Text>
    </Stack>
  );
});

const createStyles = ({ colors, radius, size, spacing }) => ({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  day: { alignSelf: 'stretch', paddingVertical: spacing.sm },
  inset: { paddingHorizontal: spacing.sm },
  bubble: {
    maxWidth: '82%',
    minHeight: size.minTouchTarget,
    minWidth: size.minTouchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  own: {
    backgroundColor: colors.primary,
    borderColor: colors.primary,
    borderBottomRightRadius: radius.cell,
  },
  received: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderBottomLeftRadius: radius.cell,
  },
  removed: { backgroundColor: colors.transparent, borderColor: colors.border },
});
