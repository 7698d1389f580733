import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ListCard,
  ListItem,
  Screen,
  Section,
  SegmentedControl,
  SelectSheet,
  Text,
} from '../../components';
import { useCompany } from '../../hooks/useCompany';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { LANGUAGE_OPTIONS } from '../../i18n';
import { PermissionBanner } from '../notifications/PermissionBanner';

import { PasswordSheet } from './PasswordSheet';
import { ProfileItem } from './ProfileItem';
import { ProfileSheet } from './ProfileSheet';
import { useSignOut } from './useSignOut';

const THEMES = ['system', 'light', 'dark'];

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { config } = useServices();
  const company = useCompany();
  const { theme, setTheme, language, setLanguage } = usePreferences();
  const signOut = useSignOut();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const languageOptions = [
    { value: null, label: t('settings.deviceLanguage') },
    ...LANGUAGE_OPTIONS,
  ];

  return (
    <Screen title={t('settings.links.Settings')}>
      <PermissionBanner />
      <ListCard>
        <ProfileItem onPress={() => setOpenSheet('profile')} />
      </ListCard>
      <Section title={t('settings.theme')}>
        <SegmentedControl
          label={t('settings.theme')}
          options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={theme}
          onChange={setTheme}
        />
      </Section>
      <Section title={t('settings.sections.preferences')}>
        <ListCard>
          <ListItem
            icon="language-outline"
            title={t('settings.language')}
            value={languageOptions.find((option) => option.value === language).label}
            onPress={() => setOpenSheet('language')}
          />
          <ListItem
            icon="notifications-outline"
            tone="warning"
            title={t('settings.notificationPreferences')}
            onPress={() => navigation.navigate('NotificationPreferences')}
          />
        </ListCard>
      </Section>
      <Section title={t('settings.sections.account')}>
        <ListCard>
          <ListItem
            icon="key-outline"
            tone="accent"
            title={t('settings.password.title')}
            onPress={() => setOpenSheet('password')}
          />
          <ListItem
            icon="shield-checkmark-outline"
            tone="success"
            title={t('settings.privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListItem
            icon="trash-outline"
            tone="danger"
            title={t('settings.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListCard>
      </Section>
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t('settings.signOut.action')}
        onPress={signOut}
      />
      <Text variant="caption" color="muted" align="center">
        {t('settings.version', { company: company.name, version: config.appVersion })}
      </Text>

      {openSheet === 'profile' && <ProfileSheet onClose={closeSheet} />}
      {openSheet === 'password' && <PasswordSheet onClose={closeSheet} />}
      {openSheet === 'language' && (
        <SelectSheet
          title={t('settings.language')}
          options={languageOptions}
          value={language}
          onChange={setLanguage}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
