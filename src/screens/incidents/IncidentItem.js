import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListItem, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../lib/text';

import { CATEGORY_ICONS, SEVERITY_TONES } from './appearance';
import { IncidentStatusPill } from './IncidentStatusPill';

/** A list row that opens the incident. It takes the output schema of any role. */
export function IncidentItem({ incident, subtitle = incident.site_name }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormat();
  const { id, number, category, severity } = incident;

  return (
    <ListItem
      icon={CATEGORY_ICONS[category]}
      tone={SEVERITY_TONES[severity]}
      title={joinDetails(
        t(`incidents.categories.${category}`),
        number && t('incidents.shortNumber', { number }),
      )}
      subtitle={subtitle}
      subtitleLineCount={1}
      trailing={incident.status && <IncidentStatusPill incident={incident} />}
      onPress={() => navigation.navigate('IncidentDetail', { incidentId: id })}
    >
      <Text variant="caption" color="muted">
        {joinDetails(formatTime(incident.occurred_at), t(`incidents.severityPhrases.${severity}`))}
      </Text>
    </ListItem>
  );
}
