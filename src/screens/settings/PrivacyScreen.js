import { useTranslation } from 'react-i18next';

import { Card, IconTile, Intro, Row, Screen, Text } from '../../components';
import { useCompany } from '../../hooks/useCompany';
import { useCurrentUser } from '../../hooks/useCurrentUser';

const STAFF_TOPICS = [
  { name: 'records', icon: 'document-text-outline', tone: 'primary' },
  { name: 'location', icon: 'location-outline', tone: 'success' },
  { name: 'colleagues', icon: 'people-outline', tone: 'accent' },
  { name: 'clients', icon: 'business-outline', tone: 'warning' },
  { name: 'chat', icon: 'lock-closed-outline', tone: 'primary' },
];
const CLIENT_TOPICS = [{ name: 'clientRecords', icon: 'document-text-outline', tone: 'primary' }];
const SHARED_TOPICS = [
  { name: 'crashReports', icon: 'construct-outline', tone: 'neutral' },
  { name: 'deletion', icon: 'trash-outline', tone: 'danger' },
];

export function PrivacyScreen() {
  const { t } = useTranslation();
  const company = useCompany();
  const { role } = useCurrentUser();
  const topics = [...(role === 'client' ? CLIENT_TOPICS : STAFF_TOPICS), ...SHARED_TOPICS];

  return (
    <Screen title={t('settings.privacy.title')}>
      <Intro
        icon="shield-checkmark-outline"
        tone="success"
        title={t('settings.privacy.heading')}
        message={t('settings.privacy.message', { company: company.name })}
      />
      {topics.map(({ name, icon, tone }) => (
        <Card key={name}>
          <Row gap="md">
            <IconTile icon={icon} tone={tone} />
            <Text role="heading" variant="headline">
              {t(`settings.privacy.topics.${name}.title`)}
            </Text>
          </Row>
          <Text>{t(`settings.privacy.topics.${name}.text`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
