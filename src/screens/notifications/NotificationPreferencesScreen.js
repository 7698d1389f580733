import { useTranslation } from 'react-i18next';

import { ListCard, ListItem, Pill, Screen, Section, SwitchItem } from '../../components';

import { APPEARANCE_BY_CATEGORY } from './categories';
import { PermissionBanner } from './PermissionBanner';
import { useNotificationPreferences } from './useNotificationPreferences';

export function NotificationPreferencesScreen() {
  const { t } = useTranslation();
  const { categories, receivesAlarms, isEnabled, setEnabled } = useNotificationPreferences();

  function getItemProps(category) {
    return {
      ...APPEARANCE_BY_CATEGORY[category],
      title: t(`notifications.categories.${category}.title`),
      subtitle: t(`notifications.categories.${category}.description`),
    };
  }

  return (
    <Screen title={t('notifications.preferences.title')}>
      <PermissionBanner />
      <Section
        title={t('notifications.preferences.heading')}
        hint={t('notifications.preferences.hint')}
      >
        <ListCard>
          {receivesAlarms && (
            <ListItem
              {...getItemProps('alarms')}
              trailing={<Pill label={t('notifications.preferences.alwaysOn')} />}
            />
          )}
          {categories.map((category) => (
            <SwitchItem
              key={category}
              {...getItemProps(category)}
              value={isEnabled(category)}
              onChange={(value) => setEnabled(category, value)}
            />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
