import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListItem, Pill } from '../../components';

import { useSiteBriefing } from './useSiteBriefing';

/** A guard's row for a ListCard. */
export function SiteInstructionsItem({ siteId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { instruction, acknowledgedAt } = useSiteBriefing(siteId);
  const isUnread = Boolean(instruction) && !acknowledgedAt;
  const statusText = isUnread ? t('instructions.readPrompt') : t('instructions.acknowledged');
  return (
    <ListItem
      icon="reader-outline"
      tone={isUnread ? 'warning' : 'primary'}
      title={t('instructions.title')}
      subtitle={instruction ? statusText : t('instructions.emptyTitle')}
      trailing={isUnread && <Pill tone="warning" label={t('instructions.unread')} />}
      onPress={() => navigation.navigate('SiteInstructions', { siteId })}
    />
  );
}

/** A guard's row for a ListCard. */
export function HandoverNotesItem({ siteId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { handoverNotes } = useSiteBriefing(siteId);
  return (
    <ListItem
      icon="swap-horizontal-outline"
      tone="accent"
      title={t('instructions.handover.title')}
      subtitle={
        handoverNotes.length > 0
          ? t('instructions.handover.recentCount', { count: handoverNotes.length })
          : t('instructions.handover.prompt')
      }
      onPress={() => navigation.navigate('HandoverNotes', { siteId })}
    />
  );
}
