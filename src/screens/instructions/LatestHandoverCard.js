import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Section } from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';

import { HandoverNoteCard } from './HandoverNoteCard';
import { useSiteBriefing } from './useSiteBriefing';

/** Shows a guard the latest note that a colleague left at the site, if there is one. */
export function LatestHandoverCard({ siteId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const note = useSiteBriefing(siteId).handoverNotes.find((row) => row.guard_id !== user.id);
  if (!note) return null;
  return (
    <Section title={t('instructions.handover.latest')}>
      <HandoverNoteCard
        note={note}
        lineCount={4}
        onPress={() => navigation.navigate('HandoverNotes', { siteId })}
      />
    </Section>
  );
}
