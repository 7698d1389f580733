import { useTranslation } from 'react-i18next';

import { useConfirm, useToast } from '../../components';
import { useOutbox } from '../../hooks/useOutbox';
import { CHAT_MESSAGE_TYPE, getPendingFiles, getRejection, isPending } from '../../outbox/items';

function getDismissalWarningKey(item) {
  if (item.type === CHAT_MESSAGE_TYPE) return 'outbox.dismiss.message';
  if (item.state === 'applied') return 'outbox.dismiss.photo';
  return item.files.length > 0 ? 'outbox.dismiss.recordWithPhotos' : 'outbox.dismiss.record';
}

function toRow(item, rejection) {
  return {
    // An incident with one rejected and one pending photo has a row in each section.
    id: `${rejection ? 'rejected' : 'pending'}/${item.id}`,
    item,
    rejection,
    // Of an applied incident, only photos remain.
    type: item.state === 'applied' ? 'photo' : item.type,
    pendingPhotoCount: rejection ? 0 : getPendingFiles(item).length,
  };
}

export function usePendingItems() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { items, pendingCount, dismiss, retryNow } = useOutbox();

  async function dismissItem(item) {
    const isConfirmed = await confirm({
      title: t('outbox.dismiss.title'),
      message: t(getDismissalWarningKey(item)),
      confirmLabel: t('outbox.dismiss.action'),
      isDestructive: true,
    });
    if (isConfirmed) await dismiss(item.id);
  }

  function sendNow() {
    retryNow();
    showToast(t('outbox.retrying'), { tone: 'neutral' });
  }

  return {
    rows: [
      ...items.filter(getRejection).map((item) => toRow(item, getRejection(item))),
      ...items.filter(isPending).map((item) => toRow(item, null)),
    ],
    hasPendingItems: pendingCount > 0,
    dismissItem,
    sendNow,
  };
}
