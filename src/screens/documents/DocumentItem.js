import { useTranslation } from 'react-i18next';

import { IconButton, ListItem } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { getFileSize } from '../../lib/documents';
import { joinDetails } from '../../lib/text';

const IMAGE_TILE = { icon: 'image-outline', tone: 'accent' };
const TILES_BY_EXTENSION = {
  pdf: { icon: 'document-text-outline', tone: 'primary' },
  docx: { icon: 'document-outline', tone: 'warning' },
  xlsx: { icon: 'grid-outline', tone: 'success' },
  jpg: IMAGE_TILE,
  png: IMAGE_TILE,
};

/** With `onOpenMenu`, the menu button replaces the share button. */
export function DocumentItem({ item, clientName, onOpen, onShare, onOpenMenu }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { title, extension } = item;
  const { unit, value } = getFileSize(item.size_bytes);
  const details = joinDetails(
    extension.toUpperCase(),
    t(`documents.sizes.${unit}`, { value }),
    formatDate(item.uploaded_at, 'dayMonthYear'),
  );

  return (
    <ListItem
      {...TILES_BY_EXTENSION[extension]}
      title={title}
      subtitle={clientName ? `${clientName}\n${details}` : details}
      onPress={onOpen}
      action={
        <IconButton
          variant="plain"
          icon={onOpenMenu ? 'ellipsis-horizontal' : 'share-outline'}
          label={onOpenMenu ? t('documents.menu', { title }) : t('documents.share', { title })}
          onPress={onOpenMenu ?? onShare}
        />
      }
    />
  );
}
