import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  IconButton,
  ListItem,
  Screen,
  Text,
  VirtualList,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../lib/text';

import { usePendingItems } from './usePendingItems';

const ICON_BY_TYPE = {
  check_in: 'log-in-outline',
  check_out: 'log-out-outline',
  break_start: 'cafe-outline',
  break_end: 'cafe-outline',
  tour_start: 'walk-outline',
  tour_end: 'flag-outline',
  scan: 'scan-outline',
  checkpoint_skip: 'play-skip-forward-outline',
  incident: 'document-text-outline',
  photo: 'image-outline',
  alarm: 'alert-circle-outline',
  false_alarm: 'close-circle-outline',
  welfare_confirmation: 'heart-outline',
  instruction_acknowledgement: 'reader-outline',
  handover_note: 'create-outline',
  correction_request: 'create-outline',
  chat_message: 'chatbubble-outline',
};

function ItemRow({ row: { item, type, rejection, pendingPhotoCount }, onDismiss }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const name = t(`outbox.types.${type}`);

  return (
    <ListItem
      icon={ICON_BY_TYPE[type]}
      tone={rejection ? 'danger' : 'warning'}
      title={name}
      subtitle={joinDetails(
        formatDateTime(item.createdAt),
        pendingPhotoCount > 0 && t('outbox.pendingPhotos', { count: pendingPhotoCount }),
        item.payload.description ?? item.payload.text,
      )}
      subtitleLineCount={2}
      action={
        rejection && (
          <IconButton
            icon="close"
            color="muted"
            label={t('outbox.dismiss.label', { name })}
            onPress={() => onDismiss(item)}
          />
        )
      }
    >
      {rejection && (
        <Text variant="caption" color="danger">
          {rejection.message}
        </Text>
      )}
    </ListItem>
  );
}

export function PendingItemsScreen() {
  const { t } = useTranslation();
  const { rows, hasPendingItems, dismissItem, sendNow } = usePendingItems();

  return (
    <Screen
      title={t('outbox.title')}
      isScrollable={false}
      footer={
        hasPendingItems && (
          <>
            <Text variant="caption" color="muted" align="center">
              {t('outbox.pendingHint')}
            </Text>
            <Button
              variant="secondary"
              icon="cloud-upload-outline"
              label={t('outbox.sendNow')}
              onPress={sendNow}
            />
          </>
        )
      }
    >
      <VirtualList
        items={rows}
        getSectionTitle={(row) => (row.rejection ? t('outbox.rejected') : t('outbox.pending'))}
        renderItem={(row) => <ItemRow row={row} onDismiss={dismissItem} />}
        empty={
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title={t('outbox.emptyTitle')}
            message={t('outbox.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
