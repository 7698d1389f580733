import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Card,
  IconTile,
  ListCard,
  ListItem,
  Pill,
  Row,
  Section,
  Stack,
  SwitchItem,
  Text,
} from '../../../components';
import { AddItem } from '../AddItem';

import { SiteItem } from './SiteItem';

export function ClientSummary({ client }) {
  return (
    <Card variant="hero">
      <Row gap="lg">
        <IconTile icon="briefcase" tone="inverse" size="lg" />
        <Stack gap="xxs" flex>
          <Text variant="title" color="onHero">
            {client.name}
          </Text>
          <Text variant="caption" color="onHeroMuted" selectable>
            {client.contact_email}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

export function ClientSites({ client, sites }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (client.archived && sites.length === 0) return null;

  return (
    <Section title={t('sites.client.sites')}>
      <ListCard>
        {sites.map((site) => (
          <SiteItem key={site.id} site={site} />
        ))}
        {!client.archived && (
          <AddItem
            title={t('sites.site.add')}
            subtitle={sites.length === 0 && t('sites.site.addHint')}
            onPress={() => navigation.navigate('SiteForm', { clientId: client.id })}
          />
        )}
      </ListCard>
    </Section>
  );
}

export function ClientPortal({ client, users }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Section title={t('sites.client.portal')} hint={t('sites.client.portalHint')}>
      <ListCard>
        <ListItem
          title={t('sites.client.documents')}
          icon="folder-outline"
          tone="accent"
          onPress={() => navigation.navigate('Documents', { clientId: client.id })}
        />
        {users.map((user) => (
          <ListItem
            key={user.id}
            title={user.full_name}
            subtitle={user.email}
            leading={<Avatar name={user.full_name} />}
            trailing={!user.joined_at && <Pill label={t('sites.client.invited')} tone="warning" />}
            onPress={() => navigation.navigate('StaffDetail', { userId: user.id })}
          />
        ))}
        {!client.archived && (
          <AddItem
            title={t('sites.client.invite')}
            icon="person-add-outline"
            onPress={() =>
              navigation.navigate('StaffInvite', { role: 'client', clientId: client.id })
            }
          />
        )}
      </ListCard>
    </Section>
  );
}

export function ClientSwitches({ client, onChange }) {
  const { t } = useTranslation();
  return (
    <Section title={t('sites.client.sharing')}>
      <ListCard>
        <SwitchItem
          title={t('sites.client.emailReports')}
          subtitle={t('sites.client.emailReportsHint')}
          value={client.email_reports}
          onChange={(isOn) => onChange({ email_reports: isOn })}
        />
        <SwitchItem
          title={t('sites.client.autoRelease')}
          subtitle={t('sites.client.autoReleaseHint')}
          subtitleLineCount={5}
          value={client.auto_release_incidents}
          onChange={(isOn) => onChange({ auto_release_incidents: isOn })}
        />
      </ListCard>
    </Section>
  );
}
