import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components';

const ICON_BY_REASON = {
  harassment: 'hand-left-outline',
  inappropriate: 'eye-off-outline',
  spam: 'megaphone-outline',
  other: 'flag-outline',
};

/** Resends or deletes a failed message, or reports a received one. */
export function MessageActionSheet({ row, actions, onClose }) {
  const { t } = useTranslation();

  if (row.state === 'failed') {
    return (
      <ActionSheet
        title={t('chat.failed.title')}
        subtitle={row.failureMessage}
        actions={[
          { label: t('chat.failed.resend'), icon: 'refresh', onPress: () => actions.resend(row) },
          {
            label: t('common.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => actions.discard(row),
          },
        ]}
        onClose={onClose}
      />
    );
  }

  return (
    <ActionSheet
      title={t('chat.report.title')}
      subtitle={t('chat.report.subtitle')}
      actions={Object.entries(ICON_BY_REASON).map(([reason, icon]) => ({
        label: t(`chat.reasons.${reason}`),
        icon,
        onPress: () => actions.report(row, reason),
      }))}
      onClose={onClose}
    />
  );
}
