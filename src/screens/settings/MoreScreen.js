import { useTranslation } from 'react-i18next';

import { Badge, ListCard, ListItem, Screen, Section } from '../../components';
import { useCompany } from '../../hooks/useCompany';
import { useCurrentUser } from '../../hooks/useCurrentUser';

import { listMoreSections } from './moreSections';
import { ProfileItem } from './ProfileItem';
import { useMoreBadges } from './useMoreBadges';

export function MoreScreen({ navigation }) {
  const { t } = useTranslation();
  const company = useCompany();
  const { role } = useCurrentUser();
  const badgeCounts = useMoreBadges();

  return (
    <Screen title={t('settings.more')} eyebrow={company.name}>
      <ListCard>
        <ProfileItem onPress={() => navigation.navigate('Settings')} />
      </ListCard>
      {listMoreSections(role).map(({ name, links }) => (
        <Section key={name} title={t(`settings.sections.${name}`)}>
          <ListCard>
            {links.map(({ route, icon, tone }) => (
              <ListItem
                key={route}
                icon={icon}
                tone={tone}
                title={t(`settings.links.${route}`)}
                trailing={<Badge count={badgeCounts[route]} />}
                hasChevron
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </ListCard>
        </Section>
      ))}
    </Screen>
  );
}
