import { useTranslation } from 'react-i18next';

import {
  useBlockUserMutation,
  useReportMessageMutation,
  useUnblockUserMutation,
} from '../../api/generated/endpoints';
import { useConfirm, useRunAction } from '../../components';
import { useOutbox } from '../../hooks/useOutbox';
import { CHAT_MESSAGE_TYPE } from '../../outbox/items';

export function useConversationActions({ id: conversationId, peer, title: name }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const { append, dismiss } = useOutbox();
  const [blockUser] = useBlockUserMutation();
  const [unblockUser] = useUnblockUserMutation();
  const [reportMessage] = useReportMessageMutation();

  function send(text) {
    return append({ type: CHAT_MESSAGE_TYPE, payload: { conversation_id: conversationId, text } });
  }

  function resend(row) {
    return runAction(async () => {
      await send(row.text);
      await dismiss(row.id);
    });
  }

  function report(row, reason) {
    return runAction(() => reportMessage({ body: { message_id: row.id, reason } }).unwrap(), {
      successMessage: t('chat.report.sent'),
    });
  }

  async function block() {
    const isConfirmed = await confirm({
      title: t('chat.block.title', { name }),
      message: t('chat.block.message'),
      confirmLabel: t('chat.block.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await runAction(() => blockUser({ userId: peer.id }).unwrap());
  }

  function unblock() {
    return runAction(() => unblockUser({ userId: peer.id }).unwrap(), {
      successMessage: t('chat.block.undone', { name }),
    });
  }

  return { send, resend, discard: (row) => dismiss(row.id), report, block, unblock };
}
